import { useState } from 'react';

import { NIGHT_OPTIONS_HELP } from './help';
import { useApp } from '../../components/app/useApp';
import { Prompt } from '../../ui/Prompt';
import { SwitchField } from '../../ui/SwitchField';

/** Asks for the microphone here, so that the system's question isn't projected on the porch. */
export function VisitorsField({ value }: { value: boolean }) {
  const { playlist, services } = useApp();
  const [denied, setDenied] = useState(false);

  async function change(waitForVisitors: boolean) {
    playlist.changeOptions({ waitForVisitors });
    if (waitForVisitors) setDenied(!(await services.microphone.askPermission()));
  }

  function openSettings() {
    setDenied(false);
    void services.system.openSettings();
  }

  return (
    <>
      <SwitchField help={NIGHT_OPTIONS_HELP.visitors} value={value} onChange={change} />
      {denied && (
        <Prompt
          title="The pumpkins can't hear"
          message="Without the microphone, only a tap on the screen wakes them. You can allow it in your phone's settings. Nothing is recorded."
          confirm={{ label: 'Open settings', onPress: openSettings }}
          dismissLabel="Use taps"
          onDismiss={() => setDenied(false)}
        />
      )}
    </>
  );
}
