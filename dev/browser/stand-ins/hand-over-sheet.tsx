import type { ReactElement } from 'react';
import type { LocalFile } from '../../../apps/mobile/src/ports/files';
import './hand-over-sheet.css';
import type { OpenHandOver } from './hand-overs';
import { words } from './sheet-words';

const kilobytes = new Intl.NumberFormat('en', {
  style: 'unit',
  unit: 'kilobyte',
  maximumFractionDigits: 1,
});

function Images({ images }: { images: readonly LocalFile[] }): ReactElement {
  return (
    <ol className="hand-over-images">
      {images.map(({ uri, name }, index) => (
        <li key={index}>
          <img src={uri} alt={words.image(index + 1, images.length)} />
          <a href={uri} download={name} aria-label={`${words.download} ${name}`} title={name}>
            <span>{images.length > 1 ? index + 1 : words.download} ↓</span>
          </a>
        </li>
      ))}
    </ol>
  );
}

function FileRow({ file: { uri, name, size } }: { file: LocalFile }): ReactElement {
  return (
    <div className="hand-over-file">
      <div>
        <strong>{name}</strong>
        <small>{kilobytes.format(size / 1000)}</small>
      </div>
      <a href={uri} download={name} aria-label={`${words.download} ${name}`}>
        {words.download}
      </a>
    </div>
  );
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.querySelector<HTMLElement>('button[value=done]')?.focus();
}

/** Shows exactly what a phone would hand over. */
export function HandOverSheet({ handOver }: { handOver: OpenHandOver }): ReactElement {
  const { target, images, text, file, close } = handOver;
  const { title, note, done } = words.targets[target];
  return (
    <dialog
      className="hand-over"
      aria-label={title}
      ref={showModal}
      onClose={({ currentTarget }) => close(currentTarget.returnValue === 'done')}
    >
      <form method="dialog">
        <div className="hand-over-heading">
          <h2>{title}</h2>
          <span>{words.standIn}</span>
          <p>{note}</p>
        </div>
        {(images ?? text ?? file) && (
          <div className="hand-over-content" tabIndex={0}>
            {images && <Images images={images} />}
            {text && <blockquote>{text}</blockquote>}
            {file && <FileRow file={file} />}
          </div>
        )}
        <div className="hand-over-buttons">
          {target !== 'weChat' && <button value="cancel">{words.cancel}</button>}
          <button value="done">{done}</button>
        </div>
      </form>
    </dialog>
  );
}
