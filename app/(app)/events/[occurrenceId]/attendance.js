export { AttendanceScreen as default } from '../../../../src/features/attendance/AttendanceScreen';
