export { NewProjectSheet as default } from '@/features/projects/NewProjectSheet';
