import {
  formatCount,
  GROUP_TYPE_LABELS,
  GROUP_VISIBILITY_LABELS,
  type GroupSummary,
} from '@jabstep/shared';
import { joinDetails } from '../../lib/format';

export function describeGroup({ type, visibility, memberCount }: GroupSummary): string {
  return joinDetails(
    GROUP_TYPE_LABELS[type],
    GROUP_VISIBILITY_LABELS[visibility],
    formatCount(memberCount, 'member'),
  );
}
