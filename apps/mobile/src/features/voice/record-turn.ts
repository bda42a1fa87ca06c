import { MIN_CLIP_DURATION_MS } from '@translator-scanner/contracts';
import type { AppStorage } from '../../database/database';
import { deleteStoredFiles, writeFileAndRow } from '../../database/stored-files';
import {
  deleteVoiceTurn,
  insertVoiceTurn,
  listPendingVoiceTurns,
  updateVoiceTurn,
  type NewVoiceTurn,
  type VoiceTurn,
} from '../../database/voice-repository';
import { reduceTurn } from '../../domain/voice/turn-state';
import { readBytes } from '../../platform/file-store';
import { AUDIO_BYTES_PER_MS, type RecordedClip } from './record-clip';
import { resolveTurnState, type TurnContext } from './turn-context';

/** The name derives from the turn, so that the partial file can be found after a crash. */
function getRecorderFileName({ id }: VoiceTurn): string {
  return `recording-${encodeURIComponent(id)}.wav`;
}

function storeAudio(
  storage: AppStorage,
  turn: VoiceTurn,
  content: Uint8Array,
  onFileWritten?: (recordedTurn: VoiceTurn) => void,
): Promise<VoiceTurn> {
  return writeFileAndRow(storage, { directory: 'voice', extension: 'wav', content }, async (audioPath) => {
    const recordedTurn = reduceTurn(turn, { type: 'recorded', audioPath });
    const rowUpdate = updateVoiceTurn(storage, recordedTurn);
    onFileWritten?.(recordedTurn);
    if (!(await rowUpdate)) throw new Error(`Voice turn ${turn.id} does not exist`);
    return recordedTurn;
  });
}

/**
 * Inserts a turn, runs `captureClip` and stores its audio. Returns the turn in the `uploading` status.
 * A failure, or a clip below the minimum duration (which returns undefined), leaves no row and no file.
 * `submitTurn` gets the recorder's own file and starts during the row update, so the upload waits for no commit.
 */
export async function recordTurn(
  { storage, activeTurns, onRowsChanged }: TurnContext,
  newTurn: NewVoiceTurn,
  captureClip: (fileName: string, turn: VoiceTurn) => Promise<RecordedClip>,
  submitTurn?: (turn: VoiceTurn, audioFile: Blob) => Promise<unknown>,
): Promise<VoiceTurn | undefined> {
  const turn = await insertVoiceTurn(storage, newTurn);
  activeTurns.set(turn.id, { turn });
  onRowsChanged();
  let clip: RecordedClip | undefined;
  let recordedTurn: VoiceTurn | undefined;
  let submission: Promise<unknown> | undefined;
  try {
    clip = await captureClip(getRecorderFileName(turn), turn);
    if (clip.durationMs < MIN_CLIP_DURATION_MS) return undefined;
    const audioFile = await storage.fileStore.openTemporaryFile(clip.fileUri);
    recordedTurn = await storeAudio(storage, turn, await readBytes(audioFile), (uploadingTurn) => {
      activeTurns.delete(turn.id);
      submission = submitTurn?.(uploadingTurn, audioFile);
    });
    return recordedTurn;
  } finally {
    const fileUri = clip?.fileUri;
    if (fileUri)
      void Promise.allSettled([submission])
        .then(() => storage.fileStore.deleteTemporaryFile(fileUri))
        .catch(() => undefined);
    if (!recordedTurn) {
      await Promise.allSettled([
        deleteVoiceTurn(storage, turn),
        deleteStoredFiles(storage, [getRecorderFileName(turn)]),
      ]);
      activeTurns.delete(turn.id);
      onRowsChanged();
    }
  }
}

async function recoverRecorderFile(storage: AppStorage, turn: VoiceTurn): Promise<VoiceTurn> {
  const path = getRecorderFileName(turn);
  const content = await readBytes(storage.fileStore.openFile(path)).catch(() => new Uint8Array());
  const isLongEnough = content.length >= MIN_CLIP_DURATION_MS * AUDIO_BYTES_PER_MS;
  const recoveredTurn = turn.status === 'recording' && isLongEnough ? await storeAudio(storage, turn, content) : turn;
  await deleteStoredFiles(storage, [path]);
  return recoveredTurn;
}

/** Marks the turns that an earlier process left pending as failed, and keeps the audio that they had recorded. */
export async function recoverInterruptedTurns(context: TurnContext): Promise<void> {
  const { storage, activeTurns, onRowsChanged } = context;
  const turns = (await listPendingVoiceTurns(storage)).filter(({ id }) => !activeTurns.has(id));
  for (const turn of turns) {
    const recoveredTurn = await recoverRecorderFile(storage, turn);
    await updateVoiceTurn(storage, resolveTurnState(context, recoveredTurn));
    onRowsChanged();
  }
}
