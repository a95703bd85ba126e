import { BackgroundTask } from './core/background';
import { SECOND_MS } from './core/clock';
import type { Dependencies } from './core/dependencies';
import { JobRunner } from './core/jobs';
import type { LiveHub, Notice } from './core/live';
import { mailJob } from './core/mail';
import { deleteOldReplies } from './core/stored-replies';
import { type Committed, commitsOf } from './core/transaction';
import { removeFilesJob, sweepUploads } from './features/documents/remove-document';
import type { Thumbnails } from './features/documents/thumbnails';
import { markOverdue } from './features/obligations/mark-overdue';
import { rollForward } from './features/obligations/roll-forward';
import { deleteExpiredLinks } from './features/sign-in/one-time-links';
import type { Feature, Sweep } from './http/feature';

export interface Background {
  /** Resolves once every job, thumbnail, nightly task and live event that is due by the clock has been seen to. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

/** Starts all that a server does without being asked. */
export function startBackground(
  deps: Dependencies,
  live: LiveHub,
  thumbnails: Thumbnails,
  features: readonly Feature<object>[],
): Background & { onUpload(): void } {
  const { cluster, log } = deps;
  const runner = new JobRunner(
    deps,
    [mailJob, removeFilesJob, ...features.flatMap(({ jobs = [] }) => jobs)],
    [
      rollForward,
      markOverdue,
      deleteExpiredLinks,
      deleteOldReplies,
      sweepUploads,
      ...features.flatMap(({ nightly = [] }) => nightly),
    ],
  );
  const onEveryServer = (name: string, everyMs: number, run: () => Promise<void> | void): BackgroundTask =>
    new BackgroundTask(name, everyMs, log, run);
  const onOneServer = (name: string, everyMs: number, run: Sweep['run']): BackgroundTask =>
    new BackgroundTask(name, everyMs, log, () => cluster.exclusively(name, run));

  const notices: Notice[] = [];
  const nightly = onOneServer('The nightly tasks', 5 * SECOND_MS, () => runner.runNightlyTasks());
  const jobs = onOneServer('Running jobs', 2 * SECOND_MS, () =>
    runner.runDueJobs({ kind: mailJob.kind, is: '!=' }),
  );
  // By itself, so that a sign-in link never waits while a letter is sealed.
  const mail = onOneServer('Sending mail', 2 * SECOND_MS, () =>
    runner.runDueJobs({ kind: mailJob.kind, is: '=' }),
  );
  const drawing = onOneServer('Making thumbnails', 30 * SECOND_MS, () => thumbnails.makePending());
  const relay = onEveryServer('Watching for missed changes', 2 * SECOND_MS, () => live.relayMissedChanges());
  const events = onEveryServer('Live events', 30 * SECOND_MS, () => live.deliver(notices.splice(0)));
  const pings = onEveryServer('Pinging sockets', 30 * SECOND_MS, () => live.ping());
  const sweeps = features
    .flatMap(({ sweeps = [] }) => sweeps)
    .map(({ name, everyMs, run, isPerServer }) =>
      (isPerServer ? onEveryServer : onOneServer)(name, everyMs, run),
    );

  function onCommit(committed: Committed): void {
    for (const notice of committed.notices) notices.push(notice);
    if (notices.length > 0) void events.run();
    if (committed.hasJobs) for (const task of [jobs, mail]) void task.run();
  }

  deps.onCommit = onCommit;
  commitsOf(cluster).listen(onCommit);
  const uploads = cluster.channel<null>('uploads');
  uploads.listen(() => void drawing.run());
  cluster.onReturn(() => {
    live.noteMissedChanges();
    void relay.run();
  });

  return {
    onUpload() {
      // Another server may be drawing, and about to stop. If it does not hear, its timer finds the upload.
      void drawing.run().then(() => uploads.tell(null).catch(() => {}));
    },
    async catchUp() {
      for (const task of [nightly, ...sweeps, relay, events, jobs, mail, drawing, events]) await task.run();
    },
    async close() {
      deps.onCommit = null;
      runner.stop();
      for (const sweep of features.flatMap((feature) => feature.sweeps ?? [])) sweep.stop?.();
      const tasks = [nightly, jobs, mail, relay, events, drawing, pings, ...sweeps];
      await Promise.all([thumbnails.close(), ...tasks.map((task) => task.stop())]);
      for (const feature of features) await feature.close?.();
    },
  };
}
