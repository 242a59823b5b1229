export { PatientTabs as default } from '@/features/navigation/patient-tabs';
