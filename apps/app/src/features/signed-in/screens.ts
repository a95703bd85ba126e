// Every screen behind sign-in. On the web they are one script, which the sign-in page does not wait for.
// One, because Metro moves whatever two such scripts share into a third that every page waits for.

export { SettingsScreen } from '../account/settings-screen';
export { AuditLogScreen } from '../audit-log/audit-log-screen';
export { BookScreen } from '../bookings/book/book-screen';
export { MoveScreen } from '../bookings/book/move-screen';
export { ConsultationScreen } from '../bookings/consultation-screen';
export { HoursScreen } from '../bookings/hours/hours-screen';
export { ConsultationList, ConsultationListLayout, ConsultationsLayout } from '../bookings/routes';
export { CallScreen } from '../calls/call-screen';
export { DashboardLayout, DashboardRoute } from '../dashboard/routes';
export {
  DocumentDetail,
  DocumentList,
  DocumentsLayout,
  ReportDetail,
  ReportList,
  ReportsLayout,
} from '../documents/routes';
export { DetailsScreen } from '../entities/details-screen';
export { StaffEntityScreen } from '../entities/staff-entity-screen';
export { FirmScreen } from '../firm/firm-screen';
export { IdCheckScreen } from '../id-checks/id-check-screen';
export { IdQueueScreen } from '../id-checks/id-queue-screen';
export { IdRoundScreen } from '../id-checks/id-round-screen';
export { ImportScreen } from '../import/import-screen';
export { ImportResultScreen } from '../import/result-screen';
export { InboxScreen } from '../inbox/inbox-screen';
export { ClientInvoiceScreen } from '../invoices/detail/client-invoice-screen';
export { StaffInvoiceScreen } from '../invoices/detail/staff-invoice-screen';
export {
  ClientInvoiceList,
  ClientInvoicesLayout,
  StaffInvoiceList,
  StaffInvoicesLayout,
} from '../invoices/routes';
export { ClientLetterScreen, StaffLetterScreen } from '../letters/letter-screen';
export { ClientLettersScreen, StaffLettersScreen } from '../letters/letters-screen';
export { MessagesLayout, ThreadDetail, ThreadList } from '../messages/routes';
export { ClientObligationScreen } from '../obligations/client-obligation-screen';
export { StaffObligationScreen } from '../obligations/staff-obligation-screen';
export { OnboardingScreen } from '../onboarding/onboarding-screen';
export { PaymentResultScreen } from '../payments/result-screen';
export { PersonScreen } from '../people/person-screen';
export { PeopleLayout, PeopleRoute } from '../people/routes';
export { ClientRequestScreen } from '../requests/checklist/client-request-screen';
export { StaffRequestScreen } from '../requests/review/staff-request-screen';
export { TemplatesScreen } from '../requests/templates/templates-screen';
export { ClientLayout, StaffLayout } from '../shell/layouts';
export { MoreScreen } from '../shell/more-screen';
export { ClientsScreen } from '../staff-home/clients-screen';
export { StaffHomeScreen } from '../staff-home/staff-home-screen';
export { SystemScreen } from '../system/system-screen';
export { AllTasksScreen } from '../tax-payments/all-tasks-screen';
export { WorkItemScreen } from '../work-list/work-item-screen';
