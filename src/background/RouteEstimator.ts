import { updateRow } from '../domain/changes';
import { DAY_MS } from '../domain/dates';
import { isOpenOrder } from '../domain/orders/orderStatus';
import type { Account } from '../session/Account';
import { selectOrderSummaries } from '../store/selectors/orders';
import { selectProfile } from '../store/selectors/profile';
import { selectRowSyncStatus } from '../store/selectors/sync';
import { rejectAfterAbort } from '../sync/RetryingTask';
import type { Order } from '../types/api';

type OrderEstimate = Pick<Order, 'estimatedMiles' | 'latitude' | 'longitude'>;

interface OrderRoute {
  order: Order;
  homeAddress: string;
  /** Identifies the two addresses. */
  routeKey: string;
}

/**
 * Stores the estimate from home on each current order, so that a check-in has it offline.
 * An order does not record which home address its estimate is from, so each launch checks each route once.
 */
export class RouteEstimator {
  private readonly estimatesByRouteKey = new Map<string, OrderEstimate>();
  /** Each route is written once, so that two devices never overwrite each other in a loop. */
  private readonly storedRouteKeysByOrderId = new Map<string, string>();

  constructor(
    private readonly account: Account,
    private readonly signal: AbortSignal,
  ) {}

  async updateEstimates(): Promise<void> {
    for (const { order, homeAddress, routeKey } of this.listOrderRoutes()) {
      if (!this.estimatesByRouteKey.has(routeKey)) {
        const request = this.account.api.estimateRoute(homeAddress, order.address);
        const { miles, latitude, longitude } = await rejectAfterAbort(request, this.signal);
        this.estimatesByRouteKey.set(routeKey, { estimatedMiles: miles, latitude, longitude });
      }
    }
    this.storeEstimates();
  }

  /** Lists the routes again, because an address can change while a request is in flight. */
  private storeEstimates(): void {
    const routes = this.listOrderRoutes().filter(
      ({ order, routeKey }) =>
        this.estimatesByRouteKey.has(routeKey) &&
        (order.latitude === null || this.storedRouteKeysByOrderId.get(order.id) !== routeKey),
    );
    this.account.replica.commit(
      'Estimated the miles to your signings',
      routes.map(({ order, routeKey }) =>
        updateRow('orders', order, { ...this.estimatesByRouteKey.get(routeKey) }),
      ),
    );
    routes.forEach(({ order, routeKey }) => this.storedRouteKeysByOrderId.set(order.id, routeKey));
  }

  /** Leaves out orders with an unsynced change: an estimate would be held behind it if it were rejected. */
  private listOrderRoutes(): OrderRoute[] {
    const state = this.account.store.getState();
    if (state.sync.problem !== null) {
      return [];
    }
    const { homeAddress } = selectProfile(state);
    const earliestTime = this.account.services.clock.now() - DAY_MS;
    return selectOrderSummaries(state)
      .filter(({ order, sortTime }) => isOpenOrder(order) || sortTime >= earliestTime)
      .filter(({ order }) => order.address !== '' && selectRowSyncStatus(state, order.id) === 'synced')
      .map(({ order }) => ({ order, homeAddress, routeKey: JSON.stringify([homeAddress, order.address]) }));
  }
}
