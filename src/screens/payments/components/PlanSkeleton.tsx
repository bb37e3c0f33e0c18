import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';

export function PlanSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-4 py-5">
        <SkeletonBlock className="h-4 w-1/2 rounded-full" />
        <SkeletonBlock className="mt-3 h-10 w-2/5 rounded-field" />
        <SkeletonBlock className="h-2.5 rounded-full" />
        <SkeletonBlock className="mt-6 h-10 rounded-field" />
        <SkeletonBlock className="h-[52px] rounded-full" />
      </Card>
    </Skeleton>
  );
}
