def test_reports_outlive_their_group(app, resume_session, released):
    admin_client = resume_session("ana")
    reports = admin_client.get(f"/groups/{released.group_id}/reports").json["items"]
    admin_client.delete(f"/groups/{released.group_id}")

    output = app.test_cli_runner().invoke(args=["reports", "list"]).output

    assert released.reported_message_id in output
    assert all(repr(report["message"]["text"]) in output for report in reports)
