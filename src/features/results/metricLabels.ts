import type { ResultMetric } from '@/domain/takeResults';

export const METRIC_LABELS: Record<ResultMetric, string> = { viewCount: 'Views', saleCount: 'Sales' };
