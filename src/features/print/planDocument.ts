import { renderSVG } from "uqr";
import { isCompleted, type FoldedTask } from "@/domain/day/foldLogs";
import type { Formatter } from "@/domain/formatter";
import type { Dog } from "@/domain/records/dog";
import type { Assignment } from "@/domain/records/plan";
import { formatDuration, getFirstName, joinDetails } from "@/domain/text";
import { formatSchedule } from "@/domain/training/formatSchedule";
import type { PrintedDay, PrintedWeek } from "@/domain/training/printedWeek";
import { html, type Markup } from "./markup";
import { PLAN_STYLES } from "./planStyles";

/** The blank margin that scanners need around a QR code, in modules. */
const QR_QUIET_ZONE = 4;

const STATUS_LABELS = { done: "Done", partial: "Partly done", skipped: "Skipped" };

export type PlanDocument = {
  dog: Pick<Dog, "name" | "trainerName">;
  week: PrintedWeek;
  /** The pending client invite; null when there is none. */
  inviteUrl: string | null;
  formatter: Formatter;
};

export function getDocumentTitle(dog: Pick<Dog, "name">): string {
  return `${dog.name}'s plan`;
}

export function formatWeekRange({ startDate, endDate }: PrintedWeek, { formatDate }: Formatter): string {
  return `${formatDate(startDate, "medium")} to ${formatDate(endDate, "medium")}`;
}

function renderTask(task: FoldedTask, formatter: Formatter): Markup {
  const { effectiveLog: log } = task;
  const details = joinDetails([
    task.durationMin !== null && formatDuration(task.durationMin),
    log && `${STATUS_LABELS[log.status]} by ${getFirstName(log.authorName)}`,
  ]);
  return html`<div class="task">
    <span class="box">${isCompleted(task) && "✓"}</span>
    <p class="task-title">${joinDetails([task.title, task.dose])} <span class="faint">${details}</span></p>
    <span class="task-time">${task.scheduledTime && formatter.formatTime(task.scheduledTime)}</span>
  </div>`;
}

function renderDay({ date, isRestDay, tasks }: PrintedDay, formatter: Formatter): Markup {
  return html`<section class="card">
    <h3>${formatter.formatDate(date, "full")} <span class="faint">${isRestDay && "Rest day"}</span></h3>
    ${tasks.map((task) => renderTask(task, formatter))}
    ${tasks.length === 0 && html`<p class="faint">Nothing planned.</p>`}
  </section>`;
}

function renderInvite(dogName: string, inviteUrl: string): Markup {
  const qrCode: Markup = { source: renderSVG(inviteUrl, { ecc: "M", border: QR_QUIET_ZONE }) };
  return html`<section class="card invite">
    ${qrCode}
    <div>
      <h3>Get this on your phone</h3>
      <p class="faint">Scan the code to open ${dogName}'s plan in Treatpouch. It's free for families.</p>
      <a href="${inviteUrl}">${inviteUrl}</a>
    </div>
  </section>`;
}

/** Sets cards in rows of two. Rows are separate blocks, because WebKit does not paginate a grid. */
function renderCardPairs(cards: Markup[]): Markup[] {
  return Array.from(
    { length: Math.ceil(cards.length / 2) },
    (_, rowIndex) => html`<div class="pair">${cards.slice(rowIndex * 2, rowIndex * 2 + 2)}</div>`,
  );
}

/** Keeps the line breaks of `text`. */
function renderText(text: string): Markup {
  return html`<span class="text">${text}</span>`;
}

function renderCallout(label: string, text: string): Markup {
  return html`<p class="callout"><b>${label}:</b> ${renderText(text)}</p>`;
}

function renderAssignment(assignment: Assignment, { dog, formatter }: PlanDocument): Markup {
  const isExercise = assignment.kind === "exercise";
  const hasCurrentStep = isExercise && assignment.steps.length > 1;
  const steps = assignment.steps.map((step, index) => {
    const isCurrent = hasCurrentStep && index === assignment.currentStepIndex;
    return html`<li>
      ${renderText(step)} ${isCurrent && html`<b class="current-step">Current&nbsp;step</b>`}
    </li>`;
  });
  return html`<section class="assignment">
    <h3>${assignment.title}</h3>
    <p class="faint">${formatSchedule(assignment, formatter, { hasDuration: isExercise })}</p>
    ${assignment.body && html`<p>${renderText(assignment.body)}</p>`}
    ${
      steps.length > 0 &&
      html`<ol>
        ${steps}
      </ol>`
    }
    ${assignment.successCriteria && renderCallout("Success looks like", assignment.successCriteria)}
    ${assignment.note && renderCallout(`For ${dog.name}`, assignment.note)}
  </section>`;
}

function renderSection(title: string, blocks: Markup[]): Markup | null {
  return blocks.length > 0
    ? html`<h2>${title}</h2>
        ${blocks}`
    : null;
}

/** Renders the week as a complete HTML document that loads no other resource. */
export function renderPlanDocument(planDocument: PlanDocument): string {
  const { dog, week, inviteUrl, formatter } = planDocument;
  const cards = [
    ...week.days.map((day) => renderDay(day, formatter)),
    inviteUrl ? renderInvite(dog.name, inviteUrl) : html`<section class="card"><h3>Notes</h3></section>`,
  ];
  const subtitle = joinDetails([
    formatWeekRange(week, formatter),
    dog.trainerName && `From ${dog.trainerName}`,
    "Treatpouch",
  ]);
  const careNotes = week.routineItemsWithNotes.map(({ title, note }) => renderCallout(title, note));
  const instructions = week.assignments.map((assignment) => renderAssignment(assignment, planDocument));
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${getDocumentTitle(dog)}</title>
        <style>
          ${{ source: PLAN_STYLES }}
        </style>
      </head>
      <body>
        <header>
          <h1>${getDocumentTitle(dog)}</h1>
          <p>${subtitle}</p>
        </header>
        ${renderCardPairs(cards)} ${renderSection("Care notes", careNotes)}
        ${renderSection("How to practice", instructions)}
      </body>
    </html>`.source;
}
