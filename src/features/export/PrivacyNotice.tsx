import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/utils/formatText';

interface PrivacyNoticeProps {
  privateMarkerCount: number;
  /** Pictures whose location stays behind although the user asked to include locations. */
  withheldLocationCount?: number;
}

function describeWithheldLocations(pictureCount: number): string {
  const outcome = pictureCount === 1 ? 'goes without its' : 'go without their';
  return `${formatCount(pictureCount, 'picture')} that would give a private place away ${outcome} location.`;
}

/** Tells the user what an export leaves out, before it runs. */
export function PrivacyNotice({
  privateMarkerCount,
  withheldLocationCount = 0,
}: PrivacyNoticeProps) {
  const hasExclusions = privateMarkerCount > 0 || withheldLocationCount > 0;
  return (
    <Notice
      tone={hasExclusions ? 'warning' : 'neutral'}
      icon={hasExclusions ? Lock : LockOpen}
      title={
        privateMarkerCount > 0
          ? `${formatCount(privateMarkerCount, 'private marker')} excluded`
          : 'No private markers in this list'
      }
      detail={
        withheldLocationCount > 0 ? describeWithheldLocations(withheldLocationCount) : undefined
      }
    />
  );
}
