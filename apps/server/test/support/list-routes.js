import { RequestMethod } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants.js';
import { ModulesContainer } from '@nestjs/core';
import path from 'node:path';
import { ACCESS_RULE } from '../../src/common/http/access.js';

function listControllerRoutes(controller) {
  const prefix = Reflect.getMetadata(PATH_METADATA, controller);
  return Object.getOwnPropertyNames(controller.prototype)
    .map((name) => controller.prototype[name])
    .filter((handler) => Reflect.hasMetadata(METHOD_METADATA, handler))
    .flatMap((handler) =>
      [Reflect.getMetadata(PATH_METADATA, handler)].flat().map((suffix) => {
        const method = RequestMethod[Reflect.getMetadata(METHOD_METADATA, handler)];
        const pattern = path.posix.resolve('/', `./${prefix}`, `./${suffix}`);
        return {
          name: `${method} ${pattern}`,
          method,
          pattern,
          accessRule: Reflect.getMetadata(ACCESS_RULE, handler),
        };
      }),
    );
}

/** Lists every controller route from Nest's metadata. */
export function listRoutes(app) {
  return [...app.get(ModulesContainer).values()]
    .flatMap((module) => [...module.controllers.keys()])
    .flatMap(listControllerRoutes);
}
