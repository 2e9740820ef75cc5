/* Stand-ins for the controls that iOS draws: wheels, alerts and switches. */

.wheels {
  display: flex;
  justify-content: center;
  border-radius: 12px;
  background: linear-gradient(var(--inset) 0 0) center / 100% 40px no-repeat;
  mask-image: linear-gradient(transparent, black 40%, black 60%, transparent);
}

.wheels select {
  box-sizing: border-box;
  height: 200px;
  padding: 80px 0;
  border: 0;
  outline: 0;
  background: none;
  font: 18px Poppins-Regular;
}

.wheels option {
  box-sizing: border-box;
  height: 40px;
  padding: 7px 14px;
  color: var(--muted);
  text-align: center;
  cursor: pointer;
}

.wheels option:checked {
  background: linear-gradient(var(--inset) 0 0);
  -webkit-text-fill-color: var(--foreground);
}

dialog {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--inset);
  text-align: center;
}

dialog::backdrop {
  background: #00000066;
}
dialog h2 {
  margin: 18px 16px 4px;
  font: 16px Poppins-SemiBold;
}
dialog p {
  margin: 0 16px 16px;
  font-size: 13px;
}
dialog form {
  display: flex;
  border-top: 1px solid var(--divider);
}
dialog button {
  flex: 1;
  height: 46px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--primary);
  font: 15px Poppins-Medium;
  cursor: pointer;
}
dialog button[value='confirm'] {
  border-left: 1px solid var(--divider);
  color: light-dark(#b3261e, #ff8f85);
}

/* react-native-web draws an Android switch: a track, a thumb and a hidden input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  & > :nth-child(2) {
    position: absolute;
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: white !important;
  }
  &:has(:checked) > :nth-child(2) {
    left: 22px;
  }
}
