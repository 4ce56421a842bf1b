import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import type { ImportProblem } from '../../use-photo-import';

type ImportNoticeProps = { problem: ImportProblem; onOpenSettings: () => void };

const ERROR_MESSAGES = {
  cameraUnavailable: 'Couldn’t open the camera. Choose a photo from your gallery instead.',
  unreadable: 'Couldn’t open that file. It may be damaged or not a picture. Choose another one.',
  storageFailed: 'Couldn’t keep a copy of that photo. Free up some space and try again.',
};

export function ImportNotice({ problem, onOpenSettings }: ImportNoticeProps): ReactElement {
  if (problem === 'cameraDenied') {
    return (
      <Notice
        icon="camera-outline"
        color="warning"
        message="Allow camera access to take a photo."
        action={{ title: 'Open settings', onPress: onOpenSettings }}
      />
    );
  }
  return <Notice icon="alert-circle-outline" color="danger" message={ERROR_MESSAGES[problem]} />;
}
