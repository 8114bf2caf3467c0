import { useEffect, useState, type ReactNode } from 'react';

import { Notice } from '../../components/Notice.tsx';
import { useGate, useOnline } from '../../hooks/services.ts';

/** Said while there is still a signal, because without biometrics the app cannot open offline. */
export function BiometricsNotice(): ReactNode {
  const { device } = useGate();
  const online = useOnline();
  const [enrolled, setEnrolled] = useState(true);

  useEffect(() => {
    const check = (): void =>
      void device.biometrics.status().then((status) => setEnrolled(status !== 'not_enrolled'));
    check();
    return device.onForeground(check);
  }, [device]);

  return (
    online &&
    !enrolled && (
      <Notice
        tone="warning"
        icon="fingerprint"
        title="Set up a fingerprint or face unlock"
        message="Without one, this app cannot be opened while you are offline. Add one in your phone's settings."
      />
    )
  );
}
