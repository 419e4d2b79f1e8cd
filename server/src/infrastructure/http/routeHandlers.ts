import type { ApiRoutes, RouteName, RouteResponse } from '@fairsies/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type { ProfiledMember } from '../../modules/members/memberGuards';
import type { MemberRow } from '../database/schema';

type ParsedPart<Route, Part extends string> =
  Route extends Record<Part, infer Schema> ? Record<Part, z.output<Schema>> : unknown;

type Caller<Access> = Access extends 'public'
  ? unknown
  : {
      member: Access extends 'member' | 'moderator' ? ProfiledMember : MemberRow;
      deviceId: string;
    };

type HandlerInput<Name extends RouteName> = {
  request: FastifyRequest;
  reply: FastifyReply;
} & Caller<ApiRoutes[Name]['access']> &
  ParsedPart<ApiRoutes[Name], 'params'> &
  ParsedPart<ApiRoutes[Name], 'query'> &
  ParsedPart<ApiRoutes[Name], 'body'>;

type HandlerOutput<Name extends RouteName> = ApiRoutes[Name] extends { responseType: string }
  ? Buffer
  : RouteResponse<Name>;

/** Handlers of the contract's routes. Each receives an authorized caller and validated input. */
export type RouteHandlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (input: HandlerInput<Name>) => Promise<HandlerOutput<Name>>;
};
