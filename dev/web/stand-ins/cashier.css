.cashier {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 24px 28px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #fff;
  color: #191919;
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
}

.cashier::backdrop {
  background: rgb(0 0 0 / 60%);
}

.cashier form {
  display: grid;
  gap: 10px;
}

.cashier small {
  color: #666;
}

.cashier p {
  margin: 12px 0 0;
  overflow-wrap: anywhere;
}

.cashier strong {
  margin-bottom: 14px;
  font-size: 40px;
}

.cashier button {
  min-height: 48px;
  border: 0;
  border-radius: 8px;
  background: #f2f2f2;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.cashier button[value='pay'] {
  background: #06803f;
  color: #fff;
}
