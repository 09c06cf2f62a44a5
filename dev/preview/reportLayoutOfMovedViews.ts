/**
 * A phone calls `onLayout` when a view moves, but react-native-web only when ResizeObserver reports
 * a new size. After the removal of a row, a list would keep stale offsets and could mount every row.
 */
export function reportLayoutOfMovedViews(): void {
  window.ResizeObserver = class extends ResizeObserver {
    private readonly targets = new WeakSet<Node>();

    constructor(callback: ResizeObserverCallback) {
      super(callback);
      new MutationObserver(mutations =>
        mutations.forEach(mutation => this.reportChildren(mutation.target)),
      ).observe(document.body, { childList: true, subtree: true });
    }

    override observe(target: Element, options?: ResizeObserverOptions): void {
      this.targets.add(target);
      super.observe(target, options);
    }

    override unobserve(target: Element): void {
      this.targets.delete(target);
      super.unobserve(target);
    }

    /** Observing an element again reports it once. */
    private reportChildren(parent: Node): void {
      parent.childNodes.forEach(child => {
        if (child instanceof Element && this.targets.has(child)) {
          super.unobserve(child);
          super.observe(child);
        }
      });
    }
  };
}
