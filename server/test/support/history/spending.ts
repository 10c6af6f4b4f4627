import { randomUUID } from 'node:crypto';
import type { Model } from './model';

interface Reward {
  id: string;
  name: string;
  cost: number;
  stock: number | null;
}

interface Request {
  id: string;
  child: number;
  reward: Reward;
  decided: boolean;
}

/** The model of the store and the piggy banks. Each action says if it is allowed. */
export class Spending {
  rewards: Reward[] = [
    { id: randomUUID(), name: 'Sticker', cost: 4, stock: null },
    { id: randomUUID(), name: 'Comic', cost: 12, stock: 2 },
  ];
  requests: Request[] = [];
  /** A target of 0 is no goal. */
  banks = [0, 1].map(() => ({ target: 0, saved: 0 }));

  constructor(private model: Model) {}

  redeem(id: string, child: number, reward: Reward) {
    if (reward.stock === 0 || !this.model.pay(child, -reward.cost)) return false;
    if (reward.stock !== null) reward.stock -= 1;
    this.requests.push({ id, child, reward, decided: false });
    return true;
  }

  handOver(request?: Request) {
    if (!request || request.decided) return false;
    request.decided = true;
    return true;
  }

  refund(request?: Request) {
    if (!request || !this.handOver(request)) return false;
    if (request.reward.stock !== null) request.reward.stock += 1;
    return this.model.pay(request.child, request.reward.cost);
  }

  setGoal(child: number, target: number) {
    const { saved } = this.banks[child]!;
    this.banks[child] = { target, saved: Math.min(saved, target) };
    return this.model.pay(child, Math.max(0, saved - target));
  }

  clearGoal = (child: number) => this.banks[child]!.target > 0 && this.setGoal(child, 0);

  deposit(child: number, points: number) {
    const bank = this.banks[child]!;
    const taken = Math.min(points, bank.target - bank.saved);
    if (taken === 0 || !this.model.pay(child, -taken)) return false;
    bank.saved += taken;
    return true;
  }

  buyGoal(child: number) {
    const { target, saved } = this.banks[child]!;
    return saved === target && this.clearGoal(child) && this.model.pay(child, -saved);
  }
}
