/* global window */
// Stands in for Yandex's script: the classes that our page and the real clusterer use, on a flat world.
// It is written from their published types, and proves nothing about the service itself.

class Entity {
  children = [];
  constructor(props) {
    this._props = props;
  }
  addChild(child) {
    this.children.push(child);
    child.root = this.root;
    child._onAttach?.();
  }
  removeChild(child) {
    child._onDetach?.();
    for (const grandchild of child.children) child.removeChild(grandchild);
    this.children = this.children.filter((other) => other !== child);
  }
}

class YMap extends Entity {
  root = this;
  projection = {
    toWorldCoordinates: ([lng, lat]) => ({ x: lng / 180, y: lat / 180 }),
    fromWorldCoordinates: ({ x, y }) => [x * 180, y * 180],
  };
  constructor(container, props) {
    super(props);
    this.container = container;
    this.size = { x: container.clientWidth, y: container.clientHeight };
  }
  update({ theme }) {
    this.container.dataset.theme = theme;
  }
  setLocation({ bounds }) {
    const [[west, north], [east, south]] = (this.bounds = bounds);
    this.center = [(west + east) / 2, (north + south) / 2];
    this.pixelsPerDegree = Math.min(this.size.x / (east - west), this.size.y / (north - south));
    this.zoom = Math.floor(Math.log2((this.pixelsPerDegree * 360) / 256));
  }
}

class YMapMarker extends Entity {
  constructor(props, element) {
    super(props);
    this.element = element;
  }
  _onAttach() {
    const { center, size, pixelsPerDegree, container } = this.root;
    const [lng, lat] = this._props.coordinates;
    this.element.style.left = `${size.x / 2 + (lng - center[0]) * pixelsPerDegree}px`;
    this.element.style.top = `${size.y / 2 - (lat - center[1]) * pixelsPerDegree}px`;
    container.append(this.element);
  }
  _onDetach() {
    this.element.remove();
  }
}

class YMapFeature extends Entity {
  _onAttach() {
    this.root.container.dataset.line = JSON.stringify(this._props.geometry.coordinates);
  }
}

window.ymaps3 = { ready: Promise.resolve(), YMap, YMapMarker, YMapFeature };
for (const name of [
  'ComplexEntity',
  'Collection',
  'Listener',
  'DefaultSchemeLayer',
  'DefaultFeaturesLayer',
]) {
  window.ymaps3[`YMap${name}`] = Entity;
}
