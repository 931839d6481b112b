import type { Pool } from 'pg';
import { PgBoss, type QueueOptions } from 'pg-boss';
import type postgres from 'postgres';
import { type BatchBuffer, createBatchBuffer } from './batch-buffer.ts';
import type { Context } from './context.ts';
import type { Sql } from './db/connection.ts';
import { recordFault } from './faults.ts';

export interface Job<Data extends object | void = void> {
  name: string;
  /** Runs the job on a schedule, in Asia/Shanghai time, on one process. */
  cron?: string;
  retries?: Pick<QueueOptions, 'retryLimit' | 'retryDelay' | 'retryBackoff'>;
  run(ctx: Context, data: Data): Promise<void>;
}

export interface JobQueue {
  /** Queues one run for each item. Given a transaction, the jobs exist only if it commits. */
  enqueue<Data extends object>(sql: Sql, job: Job<Data>, items: Data[], delaySeconds?: number): Promise<void>;
  /**
   * Queues `item` without a database round trip: items are batched in memory and inserted as one run.
   * A crash loses the current batch, so this is only for best-effort work such as pushes.
   */
  enqueueBuffered<Item>(job: Job<{ items: Item[] }>, item: Item): void;
  work(ctx: Context, jobs: Job<never>[]): Promise<void>;
  /** Registers the `cron` schedules of `jobs`. Without this call they run only on demand. */
  startSchedules(jobs: Job<never>[]): Promise<void>;
  /** Resolves once no job is ready to run. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobQueue(pool: Pool, onError: (error: unknown) => void): JobQueue {
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  const buffersByJobName = new Map<string, BatchBuffer<unknown>>();

  function getBuffer(jobName: string): BatchBuffer<unknown> {
    const buffer =
      buffersByJobName.get(jobName) ??
      createBatchBuffer(async (items) => {
        await boss.send(jobName, { items }).catch(onError);
      });
    buffersByJobName.set(jobName, buffer);
    return buffer;
  }

  async function flushBuffers(): Promise<void> {
    for (const buffer of buffersByJobName.values()) await buffer.flush();
  }

  async function startWorker(ctx: Context, job: Job<never>): Promise<void> {
    await boss.createQueue(job.name, { retryLimit: 0, deleteAfterSeconds: 3600, ...job.retries });

    const workerId = await boss.work<never>(job.name, async (batch) => {
      try {
        for (const { data } of batch) await job.run(ctx, data);
      } catch (error) {
        recordFault(ctx, error, `job ${job.name}`);
        throw error;
      } finally {
        // More may be waiting: fetch again without the polling pause.
        boss.notifyWorker(workerId);
      }
    });
  }

  return {
    async enqueue(sql, job, items, delaySeconds = 0) {
      if (items.length === 0) return;
      const executeSql = async (text: string, values: unknown[] = []): Promise<{ rows: unknown[] }> => ({
        rows: await sql.unsafe(text, values as postgres.ParameterOrJSON<never>[], { prepare: true }),
      });
      const runs = items.map((data) => ({ data, startAfter: delaySeconds }));
      await boss.insert(job.name, runs, { db: { executeSql } });
    },
    enqueueBuffered: (job, item) => getBuffer(job.name).add(item),
    async work(ctx, jobs) {
      boss.on('error', onError);
      await boss.start();
      for (const job of jobs) await startWorker(ctx, job);
    },
    async startSchedules(jobs) {
      for (const { name, cron } of jobs) {
        if (cron) await boss.schedule(name, cron, null, { tz: 'Asia/Shanghai' });
      }
    },
    async drain() {
      await flushBuffers();
      await boss.drain();
    },
    async stop() {
      await flushBuffers();
      await boss.stop({ timeout: 10_000 });
    },
  };
}
