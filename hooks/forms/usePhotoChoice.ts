import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Picked } from '@/actions/photos';
import type { PhotoChoice } from '@/actions/vehicles';
import { useGarage } from '@/context/GarageContext';
import { useToast } from '@/context/ToastContext';
import type { VehicleDraft } from '@/rules/settings';
import type { PhotoSource } from '@/services/photos';

export interface PhotoChooser {
  choice: PhotoChoice;
  /** A picture is being chosen or resized. */
  busy: boolean;
  pick: (source: PhotoSource) => void;
  remove: () => void;
}

/** @param resumed The app was ended behind the camera, and its picture may be waiting. */
export function usePhotoChoice(currentForm: () => VehicleDraft, resumed: boolean): PhotoChooser {
  const { actions } = useGarage();
  const toast = useToast();
  const [choice, setChoice] = useState<PhotoChoice>({ kind: 'unchanged' });
  const [busy, setBusy] = useState(resumed);
  const isOpen = useRef(false);

  function receive(picked: Awaited<Picked>): void {
    setBusy(false);
    if (!picked.ok) toast.refusal(picked.refusal);
    else if (picked.value && isOpen.current) setChoice({ kind: 'draft', uri: picked.value });
    else if (picked.value) void actions.discardPhoto(picked.value);
  }

  const onOpen = useEffectEvent(() => resumed && actions.resumePhotoPick().then(receive));
  useEffect(() => {
    isOpen.current = true;
    void onOpen();
    return () => {
      isOpen.current = false;
    };
  }, []);

  // Saving copies a draft, so each one is deleted once it is replaced or the form closes.
  useEffect(() => {
    if (choice.kind === 'draft') return () => void actions.discardPhoto(choice.uri);
  }, [actions, choice]);

  return {
    choice,
    busy,
    pick(source) {
      setBusy(true);
      void actions.pickPhoto(source, currentForm()).then(receive);
    },
    remove: () => setChoice({ kind: 'none' }),
  };
}
