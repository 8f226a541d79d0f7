import { countRows, selectRows, type Architecture } from '../../src/engine/network/features';
import type { ModelWeights } from '../../src/engine/network/model';
import type { Token } from '../../src/engine/network/vocabulary';
import type { Window } from '../../src/engine/network/window';
import type { Heap, Vector } from './heap';
import { Matrix } from './matrix';
import { quantizeEmbeddings, quantizeToInt8 } from './quantize';
import type { Random } from '../random';

export interface Hyperparameters {
  readonly embeddingRate: number;
  readonly projectionRate: number;
  /** The chance that a context embedding is left out of an example. */
  readonly dropoutRate: number;
}

/** A candidate's summed embedding, and the gradient that it has gathered since. */
export interface Candidate {
  rows: readonly number[];
  readonly embedding: Vector;
  readonly gradient: Vector;
}

const EMBEDDING_RANGE = 0.01;
const PROJECTION_RANGE = 0.2;

/** The float32 counterpart of Model, with backpropagation, for one example at a time. */
export class TrainableModel {
  readonly conjunctionWeights: Float32Array;
  /** Scales every learning rate. */
  decay = 1;

  private readonly contextMatrix: Matrix;
  private readonly projection: Matrix;
  private readonly candidateMatrix: Matrix;
  private readonly domainOffset: Matrix;
  private readonly hidden: Vector;
  private readonly hiddenGradient: Vector;
  private readonly output: Vector;
  private readonly outputGradient: Vector;
  private contextRows: readonly number[] = [];
  private isOutOfDomain = false;

  constructor(
    private readonly architecture: Architecture,
    private readonly hyperparameters: Hyperparameters,
    private readonly heap: Heap,
    private readonly random: Random,
  ) {
    const { hiddenSize, outputSize, contextTables, candidateTables } = architecture;
    this.contextMatrix = new Matrix(
      heap,
      [countRows(contextTables), hiddenSize],
      EMBEDDING_RANGE,
      random,
    );
    this.projection = new Matrix(heap, [hiddenSize, outputSize], PROJECTION_RANGE, random);
    this.candidateMatrix = new Matrix(
      heap,
      [countRows(candidateTables), outputSize],
      EMBEDDING_RANGE,
      random,
    );
    this.domainOffset = new Matrix(heap, [1, hiddenSize], EMBEDDING_RANGE, random);
    this.conjunctionWeights = new Float32Array(architecture.conjunctionWeightCount);
    this.hidden = heap.allocateVector(hiddenSize);
    this.hiddenGradient = heap.allocateVector(hiddenSize);
    this.output = heap.allocateVector(outputSize);
    this.outputGradient = heap.allocateVector(outputSize);
  }

  /**
   * `isOutOfDomain` adds an embedding that exists only in training. It absorbs the habits of
   * out-of-domain text, so that the exported model, which lacks it, describes conversation.
   */
  encodeContext(window: Window, isOutOfDomain = false): void {
    const { hidden, output, contextMatrix, projection, random } = this;
    const { dropoutRate } = this.hyperparameters;
    this.contextRows = selectRows(this.architecture.contextTables, window).filter(
      () => random() >= dropoutRate,
    );
    this.isOutOfDomain = isOutOfDomain;
    hidden.clear();
    if (isOutOfDomain) this.domainOffset.addRowTo(hidden, 0, 1);
    for (const row of this.contextRows) contextMatrix.addRowTo(hidden, row, 1 / (1 - dropoutRate));
    output.clear();
    this.outputGradient.clear();
    const activations = hidden.values;
    for (let unit = 0; unit < activations.length; unit++) {
      if (activations[unit] > 0) projection.addRowTo(output, unit, activations[unit]);
    }
  }

  allocateCandidate(): Candidate {
    const { outputSize } = this.architecture;
    return {
      rows: [],
      embedding: this.heap.allocateVector(outputSize),
      gradient: this.heap.allocateVector(outputSize),
    };
  }

  embedCandidate(candidate: Candidate, token: Token): void {
    candidate.rows = selectRows(this.architecture.candidateTables, [token]);
    candidate.embedding.clear();
    candidate.gradient.clear();
    for (const row of candidate.rows) this.candidateMatrix.addRowTo(candidate.embedding, row, 1);
  }

  scoreCandidate(candidate: Candidate): number {
    return this.output.computeDotProduct(candidate.embedding);
  }

  /** Records the derivative of the loss with respect to the candidate's score in this context. */
  addScoreGradient(candidate: Candidate, gradient: number): void {
    candidate.gradient.addScaled(this.output, gradient);
    this.outputGradient.addScaled(candidate.embedding, gradient);
  }

  updateCandidate({ rows, gradient }: Candidate): void {
    this.updateEmbeddings(this.candidateMatrix, rows, gradient);
  }

  updateContext(): void {
    const { hiddenGradient, outputGradient, projection } = this;
    const activations = this.hidden.values;
    const squaredNorm = outputGradient.computeDotProduct(outputGradient);
    const learningRate = this.hyperparameters.projectionRate * this.decay;
    hiddenGradient.clear();
    for (let unit = 0; unit < activations.length; unit++) {
      if (activations[unit] <= 0) continue;
      hiddenGradient.values[unit] = projection.multiplyRow(unit, outputGradient);
      projection.updateRow(unit, outputGradient, squaredNorm, activations[unit], learningRate);
    }
    this.updateEmbeddings(this.contextMatrix, this.contextRows, hiddenGradient);
    if (this.isOutOfDomain) this.updateEmbeddings(this.domainOffset, [0], hiddenGradient);
  }

  exportWeights(): ModelWeights {
    return {
      context: quantizeEmbeddings(this.contextMatrix.values, this.architecture.hiddenSize),
      projection: quantizeToInt8(this.projection.values),
      candidate: quantizeEmbeddings(this.candidateMatrix.values, this.architecture.outputSize),
      conjunction: quantizeToInt8(this.conjunctionWeights),
    };
  }

  private updateEmbeddings(matrix: Matrix, rows: readonly number[], direction: Vector): void {
    const squaredNorm = direction.computeDotProduct(direction);
    const learningRate = this.hyperparameters.embeddingRate * this.decay;
    for (const row of rows) matrix.updateRow(row, direction, squaredNorm, 1, learningRate);
  }
}
