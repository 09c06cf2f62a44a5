import { type DiscoveryService, MetadataScanner } from '@nestjs/core';

export interface DecoratedMethod<Metadata> {
  metadata: Metadata;
  invoke: (...parameters: unknown[]) => Promise<void>;
}

/** Finds the methods of all providers that carry `SetMetadata(metadataKey, …)`. */
export function findDecoratedMethods<Metadata>(
  discovery: DiscoveryService,
  metadataKey: symbol,
): DecoratedMethod<Metadata>[] {
  const scanner = new MetadataScanner();
  const methods: DecoratedMethod<Metadata>[] = [];
  const instances = new Set(discovery.getProviders().map(provider => provider.instance));
  for (const instance of instances) {
    for (const methodName of scanner.getAllMethodNames(
      instance && Object.getPrototypeOf(instance),
    )) {
      const metadata: Metadata | undefined = Reflect.getMetadata(metadataKey, instance[methodName]);
      if (metadata !== undefined) {
        methods.push({ metadata, invoke: instance[methodName].bind(instance) });
      }
    }
  }
  return methods;
}
