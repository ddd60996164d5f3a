import { xor } from 'es-toolkit';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { PickedVideo } from '@/services/photoLibrary';

import { SAMPLE_FILE_NAMES_BY_PART } from '../../sampleTakes';
import { getSampleVideo } from '../serverClient';

const THUMBNAIL_TIME_SECONDS = 2;

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function VideoPicker({ onClose }: { onClose: (videos: PickedVideo[]) => void }): ReactElement {
  const [selectedNames, setSelectedNames] = useState<string[]>([]);

  function handleFilesChosen(event: ChangeEvent<HTMLInputElement>): void {
    const files = Array.from(event.target.files ?? []);
    onClose([
      ...selectedNames.map(getSampleVideo),
      ...files.map((file) => ({ name: file.name, uri: URL.createObjectURL(file) })),
    ]);
  }

  return (
    <dialog
      className="dev-ui dev-picker"
      aria-label="Choose videos"
      ref={showModal}
      onClose={() => onClose([])}
    >
      <header>
        <button onClick={() => onClose([])}>Cancel</button>
        <h2>Choose videos</h2>
        <button
          className="dev-primary"
          disabled={selectedNames.length === 0}
          onClick={() => onClose(selectedNames.map(getSampleVideo))}
        >
          Add
        </button>
      </header>
      <div className="dev-picker-grid">
        {SAMPLE_FILE_NAMES_BY_PART.flat().map((fileName) => (
          <button
            key={fileName}
            role="checkbox"
            aria-label={fileName}
            aria-checked={selectedNames.includes(fileName)}
            onClick={() => setSelectedNames(xor(selectedNames, [fileName]))}
          >
            <video src={`${getSampleVideo(fileName).uri}#t=${THUMBNAIL_TIME_SECONDS}`} muted playsInline />
            <span>{fileName}</span>
            {selectedNames.includes(fileName) && <b>{selectedNames.indexOf(fileName) + 1}</b>}
          </button>
        ))}
      </div>
      <label>
        Choose files from this computer
        <input type="file" accept="video/*" multiple onChange={handleFilesChosen} />
      </label>
    </dialog>
  );
}

/** Stands in for the system picker, above the app and outside its React tree. */
export function openVideoPicker(): Promise<PickedVideo[]> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<PickedVideo[]>((resolve) => root.render(<VideoPicker onClose={resolve} />)).finally(
    () => {
      root.unmount();
      container.remove();
    },
  );
}
