import { closeReport, listReports, readReport } from '../../services/support/reports.js';
import * as inputs from '../inputs.js';
import { counted, formatTime, sayTable } from '../terminal.js';

const NOTE_PREVIEW = 60;

const stateOf = ({ closedAt }) => (closedAt ? 'closed' : 'open');
const subjectOf = ({ evidence, plate, country }) => evidence?.other.plate ?? `${country} ${plate}`;

function preview(note) {
  const characters = [...(note ?? '')];
  return characters.slice(0, NOTE_PREVIEW).join('') + (characters.length > NOTE_PREVIEW ? '…' : '');
}

function describeAccount(account, absent) {
  if (!account?.email) return account ? 'a deleted account' : absent;
  return `${account.id} ${account.email}${account.suspendedAt ? ' (suspended)' : ''}`;
}

async function list({ ctx, input, operator, terminal }) {
  const { reports, total } = await listReports(ctx, { operator }, input);
  if (total === 0) return terminal.say(input.all ? 'No reports.' : 'No open reports.');
  await sayTable(terminal, [
    ['ID', 'MADE', 'STATE', 'REASON', 'ABOUT', 'NOTE'],
    ...reports.map((report) => [
      report.id,
      formatTime(report.createdAt),
      stateOf(report),
      report.reason,
      subjectOf(report),
      preview(report.note),
    ]),
  ]);
  if (total > reports.length) {
    await terminal.warn(`${counted(total - reports.length, 'more report')}: raise --limit.`);
  }
}

async function show({ ctx, input, operator, terminal }) {
  const { report, holder } = await readReport(ctx, { operator }, input.id);
  const { evidence, closedAt, eraseAt, note } = report;
  const lines = [
    ['Report', report.id],
    ['Made', formatTime(report.createdAt)],
    ['State', closedAt ? `closed ${formatTime(closedAt)}` : 'open'],
    eraseAt && ['Erased', `once closed, or ${formatTime(eraseAt)} (an account was deleted)`],
    ['Reason', report.reason],
    ['Reporter', describeAccount(report.reporter, 'a deleted account')],
    ['About', subjectOf(report)],
    evidence
      ? ['Reported', describeAccount(report.reportedUser, 'nobody: unclaimed or deleted')]
      : ['Held by', describeAccount(holder, 'nobody')],
    evidence?.other.nickname && ['Nickname', evidence.other.nickname],
    note && ['Note', note],
  ];
  await sayTable(terminal, lines.filter(Boolean));
  if (!evidence?.messages.length) return;

  await terminal.say();
  await sayTable(terminal, [
    ['SENT', 'BY', 'MESSAGE'],
    ...evidence.messages.map((message) => [
      formatTime(new Date(message.createdAt)),
      message.mine ? 'reporter' : 'reported',
      message.quickCode ? `quick reply: ${message.quickCode}` : `"${message.body}"`,
    ]),
  ]);
}

async function close({ ctx, input: { id, note }, operator, terminal }) {
  const changed = await closeReport(ctx, { operator, note }, id);
  await terminal.say(changed ? `Closed report ${id}.` : `Report ${id} was already closed.`);
}

const withId = (command) => command.argument('<id>', 'from "reports list"', inputs.id);

export default [
  {
    name: 'reports list',
    summary: 'List the open reports, oldest first',
    declare: (command) =>
      command.option('--all', 'closed ones too, newest first').addOption(inputs.limitOption()),
    run: list,
  },
  {
    name: 'reports show',
    summary: 'Show a report, its accounts and the reported messages',
    declare: withId,
    run: show,
  },
  {
    name: 'reports close',
    summary: 'Close a report',
    declare: (command) => withId(command).addOption(inputs.noteOption()),
    run: close,
  },
];
