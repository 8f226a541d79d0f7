/* Entry point of the worker thread that trains one model. */
import { parentPort, workerData } from 'node:worker_threads';
import type { ModelWeights } from '../../src/engine/network/model';
import { trainAffinity } from './train-affinity';
import { trainChooser } from './train-chooser';
import type { TrainingData } from './training-data';

const TRAINERS = { chooser: trainChooser, affinity: trainAffinity };

export interface TrainingJob {
  readonly modelName: keyof typeof TRAINERS;
  readonly data: TrainingData;
}

export type WorkerMessage = { readonly fraction: number } | { readonly weights: ModelWeights };

function postMessage(message: WorkerMessage): void {
  parentPort?.postMessage(message);
}

const { modelName, data } = workerData as TrainingJob;
// A rejection reaches the parent as the worker's "error" event.
void TRAINERS[modelName](data, (fraction) => postMessage({ fraction })).then((weights) =>
  postMessage({ weights }),
);
