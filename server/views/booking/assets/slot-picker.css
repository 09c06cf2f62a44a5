.facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 14px;
}
select {
  z-index: 1;
  min-height: 44px;
  margin-right: -24px;
  padding-right: 22px;
  appearance: none;
  field-sizing: content;
  cursor: pointer;
}
option {
  background: var(--surface);
  color: var(--text);
}
.text-button {
  min-height: 44px;
  color: var(--link);
}
#booking-form,
.details {
  display: grid;
  align-items: start;
  gap: 12px;
}
#slot-picker {
  padding: 8px 10px 16px;
  outline: 0;
}
[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 0.2s 0.2s;
}
.month {
  display: grid;
  grid-template-columns: 1fr 44px 44px;
  align-items: center;
  padding-left: 10px;
}
.arrow,
.day,
.day b {
  display: grid;
  place-items: center;
  min-height: 44px;
}
.disabled {
  opacity: 0.35;
}
.days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
}
.day {
  gap: 4px;
  color: var(--muted);
  font-size: 0.75rem;
}
.day b {
  width: 40px;
  min-height: 40px;
  border-radius: 20px;
  color: var(--text);
  font-size: 1rem;
  font-weight: 600;
}
.day[href]:hover b {
  background: var(--fill);
}
.day[href][aria-current='date'] b {
  background: var(--primary);
  color: var(--on-primary);
}
.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.5rem, 1fr));
  gap: 8px;
  margin: 14px 6px 0;
}
.slots label {
  position: relative;
  padding: 11px 0;
  border-radius: 14px;
  background: var(--fill);
  font-weight: 500;
  text-align: center;
}
.slots label:hover {
  background: var(--strong-fill);
}
.slots label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
  outline: 2px solid transparent;
}
.slots label:has(:focus-visible) {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
.slots input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.empty-week {
  padding: 40px 12px 28px;
  text-align: center;
}
.field {
  align-items: start;
}
.field > .icon {
  margin-top: 18px;
}
.field div {
  position: relative;
  flex: 1;
}
.field input {
  width: 100%;
  padding: 26px 0 8px;
  outline: 0;
}
.field label {
  position: absolute;
  top: 8px;
  color: var(--muted);
  font-size: 0.75rem;
  transition:
    top 0.15s,
    font-size 0.15s;
  pointer-events: none;
}
.field:has(:placeholder-shown:not(:focus)) label {
  top: 17px;
  font-size: 1rem;
}
.field:focus-within :is(label, .icon) {
  color: var(--link);
}
.field-error:not(:empty) {
  padding-bottom: 8px;
  color: var(--danger);
  font-size: 0.8125rem;
}
@media (min-width: 800px) {
  body {
    padding-top: 10vh;
  }
  .link-page {
    max-width: 820px;
  }
  #booking-form {
    grid-template-columns: 4fr 3fr;
    gap: 16px;
  }
  #notice {
    grid-column: 1 / -1;
  }
}
