export { NewProjectSheet as default } from '@/features/projectList/NewProjectSheet';
