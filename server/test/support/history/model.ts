import { dateIn, dayAfter, firstSeen, HOUR, isAhead, weekday } from './calendar';

export interface ModelTask {
  children: number[];
  points: number;
  weekdays: number[];
  dueDate: string | null;
  needsApproval: boolean;
  /** The child whose turn is next, when they take turns. */
  turn: number | null;
  active: boolean;
  archived: boolean;
  /** The price before each edit. */
  edits?: { at: number; points: number }[];
}

export interface Work {
  task: ModelTask;
  child: number;
  date: string;
  status: 'open' | 'done_pending' | 'approved' | 'missed' | 'excused';
  price: number;
  openUntil: string;
  ticks: number;
  byChild?: boolean;
  approvedAt?: number;
  dayOff?: boolean;
  excusedAt?: number;
  /** A child has ticked it at some time. */
  kept?: boolean;
}

const claimed = ({ status }: Work) => status === 'done_pending' || status === 'approved';
const notDone = ({ status }: Work) => status === 'open' || status === 'missed';

/** A family of two children, without any of core's rules. Each action says if it is allowed. */
export class Model {
  today: string;
  work: Work[] = [];
  balances = [0, 0];
  private daysOff = new Set<string>();
  private cutShortUntil = '';
  private turning = false;

  constructor(
    public now: number,
    public zone: string,
    readonly tasks: ModelTask[],
  ) {
    this.today = dateIn(zone, now);
    this.plan();
  }

  streak(child: number, until = this.today) {
    const own = this.work.filter((one) => one.child === child && one.status !== 'excused');
    const dates = [...new Set(own.map(({ date }) => date))].filter((date) => date <= until);
    return dates.sort().reduce((streak, date) => {
      const day = own.filter((one) => one.date === date).map(({ status }) => status);
      return day.includes('missed') ? 0 : streak + Number(day.every((one) => one === 'approved'));
    }, 0);
  }

  pay(child: number, points: number) {
    if (this.balances[child]! + points < 0) return false;
    this.balances[child]! += points;
    return true;
  }

  tick(work: Work, at: number) {
    const day = dateIn(this.zone, at);
    const early = work.task.dueDate !== null && day < work.date;
    const inTime = day <= work.openUntil && (early || day >= work.date) && this.inReach(day);
    const excusedSince = work.status === 'excused' && work.excusedAt! > at;
    const ended = work.openUntil < this.today;
    if (!this.doable(excusedSince ? { ...work, status: 'open' } : work) || (ended && !inTime))
      return false;
    const edited = work.task.edits?.find((edit) => edit.at > at);
    if (edited && !work.kept && work.date >= day) work.price = edited.points;
    const waits =
      work.task.needsApproval || early || ended || work.ticks > 0 || excusedSince || edited;
    this.set(work, {
      status: 'done_pending',
      byChild: true,
      kept: true,
      dayOff: false,
      ticks: work.ticks + 1,
    });
    return Boolean(waits) || this.approve(work);
  }

  markDone(work: Work) {
    if (!this.doable(work) || (work.status === 'missed' && !this.inReach(work.date))) return false;
    this.set(work, { status: 'done_pending', byChild: false, ticks: work.ticks + 1 });
    return this.approve(work);
  }

  approve = (work: Work) =>
    work.status === 'done_pending' &&
    this.pay(work.child, work.price) &&
    this.set(work, { status: 'approved', approvedAt: this.now });

  reject = (work: Work) =>
    work.status === 'done_pending' &&
    this.set(work, { status: 'open', openUntil: [work.openUntil, this.today].sort()[1] });

  excuse = (work: Work, dayOff = false) =>
    notDone(work) && this.set(work, { status: 'excused', dayOff, excusedAt: this.now });

  undo(work: Work) {
    const reopened = work.openUntil < this.today ? 'missed' : 'open';
    if (work.status === 'excused') return this.set(work, { status: reopened, dayOff: false });
    return (
      work.status === 'approved' &&
      this.now - work.approvedAt! <= 7 * 24 * HOUR &&
      this.pay(work.child, -work.price) &&
      this.set(work, { status: work.byChild ? 'done_pending' : reopened })
    );
  }

  setDaysOff(child: number, dates: string[], off: boolean) {
    if (!dates.every((date) => this.inReach(date))) return false;
    for (const date of dates) this.daysOff[off ? 'add' : 'delete'](`${child} ${date}`);
    for (const one of this.work) {
      if (one.child !== child || ![one.date, one.openUntil].some((date) => dates.includes(date)))
        continue;
      if (off) this.excuse(one, true);
      else if (one.dayOff && !this.isOff(one)) {
        this.undo(one);
        if (one.status === 'missed' && one.kept && !this.stillDue(one)) this.excuse(one);
      }
    }
    return true;
  }

  edit(task: ModelTask, fields: Partial<ModelTask>) {
    const moved = fields.dueDate && fields.dueDate !== task.dueDate;
    if (task.archived || (moved && fields.dueDate! < this.today)) return false;
    (task.edits ??= []).push({ at: this.now, points: task.points });
    return this.set(task, fields);
  }

  travel(now: number, zone: string) {
    if (isAhead(zone, this.zone, now)) {
      this.cutShortUntil = [this.today, dayAfter(dateIn(zone, now), -1)].sort()[1]!;
    }
    Object.assign(this, { now, zone });
    while (this.today < dateIn(zone, now)) {
      const cutShort = this.today <= this.cutShortUntil;
      for (const one of this.work) {
        if (one.status !== 'open' || one.openUntil > this.today) continue;
        const dayOff = !cutShort && one.kept && this.isOff(one);
        const excused = cutShort || dayOff || (one.kept && !this.stillDue(one));
        const excusedAt = firstSeen(dayAfter(this.today, 1), zone);
        this.set(one, excused ? { status: 'excused', dayOff, excusedAt } : { status: 'missed' });
      }
      this.today = dayAfter(this.today, 1);
      this.turning = true;
      this.plan();
      this.turning = false;
    }
    return true;
  }

  /** Makes the work from today on what the tasks ask for. */
  plan() {
    for (const task of this.tasks) {
      const date = task.dueDate ?? this.today;
      const falls = task.dueDate ? date >= this.today : task.weekdays.includes(weekday(date));
      const redoing = (child: number) =>
        task.dueDate !== null &&
        this.work.some(
          (one) =>
            one.task === task &&
            one.child === child &&
            one.kept &&
            one.status === 'open' &&
            one.date !== date,
        );
      const owing = task.children.filter(
        (c) => task.active && falls && !this.paid(task, c) && !redoing(c),
      );
      for (const one of this.work.filter((work) => work.task === task)) {
        const ahead = one.date > this.today && one.status === 'excused';
        if (!ahead && (one.status !== 'open' || one.date < this.today)) continue;
        if (one.kept) continue;
        one.price = task.points;
        if (one.date === date && owing.includes(one.child)) continue;
        this.work = this.work.filter((other) => other !== one);
        if (task.turn !== null) task.turn = one.child;
      }
      const has = this.work.filter((one) => one.task === task && one.date === date);
      const lacking = owing.filter((child) => !has.some((one) => one.child === child));
      if (task.turn === null) for (const child of lacking) this.assign(task, child, date);
      else if (lacking.length === 2) this.takeTurn(task, task.turn, date);
    }
  }

  private takeTurn(task: ModelTask, turn: number, date: string) {
    const free = [turn, 1 - turn].find((child) => !this.daysOff.has(`${child} ${date}`));
    this.assign(task, free ?? turn, date);
    if (free !== undefined) task.turn = 1 - free;
  }

  private assign(task: ModelTask, child: number, date: string) {
    const dayOff = this.daysOff.has(`${child} ${date}`);
    const status = dayOff ? 'excused' : 'open';
    const price = task.points;
    const excusedAt = Math.min(
      this.now,
      date === this.today && this.turning ? firstSeen(date, this.zone) : Infinity,
    );
    this.work.push({
      task,
      child,
      date,
      status,
      price,
      openUntil: date,
      ticks: 0,
      dayOff,
      excusedAt,
    });
  }

  private paid = (task: ModelTask, child: number) =>
    task.dueDate !== null &&
    this.work.some((one) => one.task === task && one.child === child && claimed(one));

  private isOff = ({ child, date, openUntil }: Work) =>
    [date, openUntil].some((day) => this.daysOff.has(`${child} ${day}`));

  private stillDue = ({ task, date, openUntil }: Work) =>
    task.active &&
    (task.dueDate ? task.dueDate <= openUntil : task.weekdays.includes(weekday(date)));

  private doable = (work: Work) => notDone(work) && !this.paid(work.task, work.child);
  private inReach = (date: string) => date >= dayAfter(this.today, -7);
  private set = <Target extends object>(target: Target, fields: Partial<Target>) =>
    Boolean(Object.assign(target, fields));
}
