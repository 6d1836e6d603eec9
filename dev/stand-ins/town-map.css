.town-map {
  position: absolute;
  inset: 0;
  overflow: clip;
  cursor: grab;
  touch-action: none;
  user-select: none;

  > :not(svg) {
    position: absolute;
    padding: 0;
    border-radius: 50%;
    translate: -50% -50%;
  }

  > .pin {
    display: flex;
    border: none;
    background: none;
    cursor: pointer;
    translate: -50% -100%;
  }

  [aria-current='true'] {
    z-index: 1;
  }

  .cluster {
    width: 38px;
    height: 38px;
    border: 3px solid #fff;
    background: #0e7bb0;
    color: #fff;
    font: 13px Inter-Bold;
    cursor: pointer;
  }

  .radius {
    aspect-ratio: 1;
    border: 1px solid #1b9bd799;
    background: #1b9bd722;
  }

  .user {
    width: 14px;
    height: 14px;
    border: 3px solid #fff;
    background: #2563eb;
    box-shadow: 0 0 0 11px #2563eb2b;
  }
}
