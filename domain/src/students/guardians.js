import intersection from 'lodash/intersection.js';
import partition from 'lodash/partition.js';
import union from 'lodash/union.js';

/**
 * Returns the `guardianIds` and `contacts` of `student` with the guardian added. An unlinked
 * contact with the guardian's phone or name is the same person, and is linked, not duplicated.
 */
export const linkGuardian = (student, { guardianId, name, phone }) => {
    if (student.guardianIds.includes(guardianId)) {
        return { guardianIds: student.guardianIds, contacts: student.contacts };
    }
    const linkedContact = { name, phone, guardianId };
    const matchingContact = student.contacts.find(
        (contact) =>
            contact.guardianId === null && (contact.phone === phone || contact.name === name),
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

/** Returns the `guardianIds` and `contacts` of `student` without the guardian. */
export const unlinkGuardian = (student, guardianId) => ({
    guardianIds: student.guardianIds.filter((id) => id !== guardianId),
    contacts: student.contacts.filter((contact) => contact.guardianId !== guardianId),
});

/** Keeps the contacts of guardians with an account, and replaces the rest with `typedContacts`. */
export const replaceUnlinkedContacts = (contacts, typedContacts) => {
    const linkedContacts = contacts.filter(({ guardianId }) => guardianId !== null);
    const unlinkedContacts = typedContacts
        .filter(({ phone }) => !linkedContacts.some((contact) => contact.phone === phone))
        .map((contact) => ({ ...contact, guardianId: null }));
    return [...linkedContacts, ...unlinkedContacts];
};

/** Returns one array of guardian ids for each family. Guardians who share a child are a family. */
export const groupGuardiansByFamily = (students) => {
    let families = [];
    for (const { guardianIds } of students.filter((student) => student.guardianIds.length > 0)) {
        const [related, unrelated] = partition(
            families,
            (family) => intersection(family, guardianIds).length > 0,
        );
        families = [...unrelated, union(...related, guardianIds)];
    }
    return families;
};
