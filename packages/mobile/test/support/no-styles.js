// Under Jest, `className` stays a plain prop.
