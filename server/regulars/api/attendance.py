from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from regulars.api.authentication import auth, get_user
from regulars.api.csv_exports import stream_csv_export
from regulars.schemas.attendance import (
    AnalyticsView,
    AttendanceInput,
    AttendanceSheetView,
)
from regulars.schemas.csv_exports import CsvExportQuery, CsvExportView
from regulars.services.attendance import attendance, attendance_export
from regulars.services.attendance.analytics import build_analytics
from regulars.services.authorization import Permission, authorize_group, authorize_occurrence

blueprint = APIBlueprint("attendance", __name__)


@blueprint.get("/occurrences/<uuid:occurrence_id>/attendance")
@blueprint.auth_required(auth)
@blueprint.output(AttendanceSheetView)
def get_attendance_sheet(occurrence_id: UUID) -> AttendanceSheetView:
    access = authorize_occurrence(get_user(), occurrence_id, Permission.ADMIN_READ)
    return attendance.build_attendance_sheet(access)


@blueprint.put("/occurrences/<uuid:occurrence_id>/attendance")
@blueprint.auth_required(auth)
@blueprint.input(AttendanceInput)
@blueprint.output(AttendanceSheetView)
def save_attendance(occurrence_id: UUID, json_data: AttendanceInput) -> AttendanceSheetView:
    access = attendance.authorize_attendance_change(get_user(), occurrence_id)
    attendance.save_attendance(access.occurrence, json_data)
    return attendance.build_attendance_sheet(access)


@blueprint.put("/occurrences/<uuid:occurrence_id>/not-held")
@blueprint.auth_required(auth)
@blueprint.output(AttendanceSheetView)
def mark_not_held(occurrence_id: UUID) -> AttendanceSheetView:
    access = attendance.authorize_attendance_change(get_user(), occurrence_id)
    attendance.set_not_held(access.occurrence, is_not_held=True)
    return attendance.build_attendance_sheet(access)


@blueprint.delete("/occurrences/<uuid:occurrence_id>/not-held")
@blueprint.auth_required(auth)
@blueprint.output(AttendanceSheetView)
def unmark_not_held(occurrence_id: UUID) -> AttendanceSheetView:
    access = attendance.authorize_attendance_change(get_user(), occurrence_id)
    attendance.set_not_held(access.occurrence, is_not_held=False)
    return attendance.build_attendance_sheet(access)


@blueprint.get("/groups/<uuid:group_id>/analytics")
@blueprint.auth_required(auth)
@blueprint.output(AnalyticsView)
def get_analytics(group_id: UUID) -> AnalyticsView:
    return build_analytics(authorize_group(get_user(), group_id, Permission.ADMIN_READ).group)


@blueprint.get("/groups/<uuid:group_id>/attendance-export")
@blueprint.auth_required(auth)
@blueprint.input(CsvExportQuery, location="query")
@blueprint.output(CsvExportView)
def export_attendance(group_id: UUID, query_data: CsvExportQuery) -> Response:
    access = authorize_group(get_user(), group_id, Permission.ADMIN_READ)
    return stream_csv_export(
        attendance_export.export_attendance(access.group), query_data.delimiter
    )
