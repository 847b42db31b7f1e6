import { availableParallelism } from 'node:os';

// Each worker can hold 15 of PostgreSQL's default 100 connections.
const MAX_WORKER_COUNT = 4;

/** By default each test runner, and Metro, would use a single worker on a machine with 2 cores. */
export const WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
