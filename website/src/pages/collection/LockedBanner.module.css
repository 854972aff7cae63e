.banner {
  display: flex;
  align-items: center;
  gap: clamp(12px, 1.5vw, 18px);
  padding: clamp(16px, 2vw, 24px);
  border-radius: var(--radius-card);
  background: var(--color-primary);
  color: var(--color-on-primary);
  text-decoration: none;
  transition: box-shadow var(--duration-medium);
}

.banner:hover {
  box-shadow: var(--shadow-floating);
}

.iconCircle {
  display: grid;
  flex: none;
  padding: 14px;
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 15%, transparent);
}

.text {
  flex: 1;
  font-size: 0.875rem;
}

.title {
  display: block;
  font: var(--type-heading);
  text-wrap: balance;
}
