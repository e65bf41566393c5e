import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import type { PhotosPort } from '../../ports/photos';
import { useConfirm } from '../../ui/overlays';
import { sharingStrings } from './strings';

/** The port's `save`, which on a denial also says why access is needed and leads to Settings. */
export function useSaveToPhotos(): PhotosPort['save'] {
  const t = useStrings(sharingStrings);
  const confirm = useConfirm();
  const { photos } = usePorts();

  return async (images, onSaved) => {
    const outcome = await photos.save(images, onSaved);
    if (outcome === 'saved') return outcome;
    const agreed = await confirm({
      title: t.deniedTitle,
      message: t.deniedMessage,
      confirmLabel: t.openSettings,
      cancelLabel: t.notNow,
    });
    if (agreed) await photos.openSettings();
    return outcome;
  };
}
