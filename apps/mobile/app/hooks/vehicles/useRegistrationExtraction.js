import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { extractDocument } from '../../services/mediaService';
import { selectUser } from '../../store/sessionSlice';
import { isSameTarget } from '../../store/uploadsSlice';
import { discardUploads } from '../../store/uploadThunks';
import { useReadingConsent } from '../account/useConsents';
import { useServices } from '../useServices';
import { useUploads } from '../useUploads';

const UPLOAD_TARGET = { scope: 'vehicleForm', kind: 'registration' };

/** Uploads and reads the vehicle form's registration. `onExtractionStart` gets the extraction's promise. */
export function useRegistrationExtraction(onExtractionStart) {
  const store = useStore();
  const { http } = useServices();
  const [document, setDocument] = useState({ media: null, extraction: null });
  const latestMedia = useRef(null);

  async function fetchExtraction(media) {
    const extraction = await extractDocument(http, media.id);
    if (latestMedia.current !== media) return { fields: {} };
    setDocument({ media, extraction });
    return extraction;
  }

  function extractRegistration(media = latestMedia.current) {
    if (!media) return;
    latestMedia.current = media;
    // Read from the store, because consent may have changed during the upload.
    const hasConsent = Boolean(selectUser(store.getState()).readingConsentAt);
    setDocument({ media, extraction: { status: hasConsent ? 'pending' : 'unread' } });
    if (hasConsent) onExtractionStart(fetchExtraction(media));
  }

  useEffect(
    () => () => store.dispatch(discardUploads(({ target }) => isSameTarget(target, UPLOAD_TARGET))),
    [store],
  );

  const uploader = useUploads(UPLOAD_TARGET, extractRegistration);
  return {
    ...document,
    uploader,
    isUploading: uploader.uploads.some(({ error }) => !error),
    consent: useReadingConsent(extractRegistration),
    extractRegistration,
  };
}
