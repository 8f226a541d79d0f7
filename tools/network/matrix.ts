import type { Heap, Vector } from './heap';
import type { Kernels } from './kernels';
import type { Random } from '../random';

const INITIAL_SQUARED_NORM = 1;

/** Trainable weights, with one AdaGrad accumulator per row. Operands have the length of a row. */
export class Matrix {
  readonly values: Float32Array;
  private readonly address: number;
  private readonly kernels: Kernels;
  private readonly squaredNormSums: Float64Array;

  constructor(
    heap: Heap,
    [rowCount, columnCount]: readonly [number, number],
    initialRange: number,
    random: Random,
  ) {
    this.values = heap.allocateVector(rowCount * columnCount).values;
    this.values.set(this.values.map(() => (2 * random() - 1) * initialRange));
    this.address = this.values.byteOffset;
    this.kernels = heap.kernels;
    this.squaredNormSums = new Float64Array(rowCount).fill(INITIAL_SQUARED_NORM);
  }

  addRowTo({ address, byteLength }: Vector, row: number, factor: number): void {
    this.kernels.addScaled(address, this.address + row * byteLength, byteLength, factor);
  }

  multiplyRow(row: number, { address, byteLength }: Vector): number {
    return this.kernels.computeDotProduct(address, this.address + row * byteLength, byteLength);
  }

  /** Descends the gradient `factor` × `direction`, where `squaredNorm` is that of `direction`. */
  updateRow(
    row: number,
    direction: Vector,
    squaredNorm: number,
    factor: number,
    learningRate: number,
  ): void {
    const { address, byteLength } = direction;
    this.squaredNormSums[row] += factor * factor * squaredNorm;
    const step = (learningRate * factor) / Math.sqrt(this.squaredNormSums[row]);
    this.kernels.addScaled(this.address + row * byteLength, address, byteLength, -step);
  }
}
