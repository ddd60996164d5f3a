export { ProjectListScreen as default } from '@/features/projectList/ProjectListScreen';
