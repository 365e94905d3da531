import { ReportPagesScreen } from '../../screens/report/ReportPagesScreen';
import { ServiceReportScreen } from '../../screens/report/ServiceReportScreen';
import type { ScreenDefinitions } from '../routes';

export type ReportParams = {
  ServiceReport: { vehicleId: string };
  /** `uri` is that of a created report. */
  ReportPages: { uri: string };
};

export const REPORT_SCREENS: ScreenDefinitions<keyof ReportParams> = {
  ServiceReport: { getComponent: () => ServiceReportScreen },
  ReportPages: { getComponent: () => ReportPagesScreen },
};
