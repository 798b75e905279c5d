import {
  buildCarpoolBoard,
  buildFlightBoard,
  buildGroupTravel,
  buildRoomBoard,
} from '../fixtures/matches';
import type { HandlerFactory } from '../types';

export const createHandlers: HandlerFactory = () => ({
  getCarpoolBoard: () => buildCarpoolBoard(),
  getFlightBoard: () => buildFlightBoard(),
  getRoomBoard: () => buildRoomBoard(),
  getGroupTravel: () => buildGroupTravel(),
});
