.preview-map.maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.preview-map canvas {
  outline: none;
}

.preview-map .maplibregl-ctrl-bottom-right {
  bottom: var(--bottom-inset);
}
