/**
 * Returns the `guardianIds` and `contacts` of `student` with the guardian added. An unlinked
 * contact with the guardian's phone is the same person, and is linked instead of duplicated.
 */
export const linkGuardian = (student, { guardianId, name, phone }) => {
    if (student.guardianIds.includes(guardianId)) {
        return { guardianIds: student.guardianIds, contacts: student.contacts };
    }
    const linkedContact = { name, phone, guardianId };
    const matchingContact = student.contacts.find(
        (contact) => contact.guardianId === null && contact.phone === phone,
    );
    return {
        guardianIds: [...student.guardianIds, guardianId],
        contacts: matchingContact
            ? student.contacts.map((contact) =>
                  contact === matchingContact ? linkedContact : contact,
              )
            : [...student.contacts, linkedContact],
    };
};
