export function P(name: string, value: number): number {
  return (globalThis as { TUNING?: Record<string, number> }).TUNING?.[name] ?? value;
}
