/** Saves `blob` through the browser as `<name>.xlsx`. */
export const downloadWorkbook = (blob, name) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = `${name}.xlsx`;
    link.click();
    URL.revokeObjectURL(link.href);
};
