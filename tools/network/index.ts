import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { writeWeights } from '../../src/engine/network/format';
import type { ModelWeights } from '../../src/engine/network/model';
import { sum } from '../collections';
import type { Corpus, ProgressListener } from '../corpus/read-tokens';
import { prepareTrainingData, type TrainingData } from './training-data';
import type { TrainingJob, WorkerMessage } from './worker';

export interface TrainingOptions extends Corpus {
  readonly onProgress: ProgressListener;
}

const PREPARATION_SHARE = 0.2;

/**
 * Trains the form chooser and the word affinity on two threads, and returns the bytes that
 * `openNetwork` reads. The same input gives the same bytes. Time is proportional to the corpus,
 * memory is bounded, and a temporary directory holds about 5 bytes a word.
 */
export async function trainNetwork({
  onProgress,
  ...corpus
}: TrainingOptions): Promise<Uint8Array> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'network-shards-'));
  try {
    const data = await prepareTrainingData(corpus, temporaryDirectory, (fraction) =>
      onProgress(PREPARATION_SHARE * fraction),
    );
    const [chooser, affinity] = await trainModels(data, (fraction) =>
      onProgress(PREPARATION_SHARE + (1 - PREPARATION_SHARE) * fraction),
    );
    return writeWeights({ vocabulary: data.vocabulary, chooser, affinity });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

async function trainModels(
  data: TrainingData,
  onProgress: ProgressListener,
): Promise<ModelWeights[]> {
  const workers = [
    startWorker({ modelName: 'chooser', data }),
    startWorker({ modelName: 'affinity', data }),
  ];
  const fractions = workers.map(() => 0);
  try {
    return await Promise.all(
      workers.map((worker, index) =>
        receiveWeights(worker, (fraction) => {
          fractions[index] = fraction;
          onProgress(sum(fractions) / fractions.length);
        }),
      ),
    );
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}

function startWorker(job: TrainingJob): Worker {
  // A worker does not inherit the TypeScript loader of a test runner.
  return new Worker(path.join(__dirname, 'worker.ts'), {
    workerData: job,
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
}

function receiveWeights(worker: Worker, onProgress: ProgressListener): Promise<ModelWeights> {
  return new Promise((resolve, reject) => {
    worker.on('error', reject);
    worker.on('message', (message: WorkerMessage) => {
      if ('weights' in message) resolve(message.weights);
      else onProgress(message.fraction);
    });
  });
}
