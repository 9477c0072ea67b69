export async function startThread(member, title = 'Bar fridge') {
  const [forum] = (await member.call('GET /forums')).items;
  return member.call('POST /forums/:id/threads', {
    params: forum,
    body: { title, body: 'Free to a good home' },
  });
}

export const reply = (member, thread, body = 'Is it still going?') =>
  member.call('POST /threads/:id/posts', { params: thread, body: { body } });
export const postsIn = async (member, thread) =>
  (await member.call('GET /threads/:id/posts', { params: thread })).items;
export const reload = (member, thread) => member.call('GET /threads/:id', { params: thread });
export const changePost = (member, post, body) =>
  member.call('PATCH /posts/:id', { params: post, body });
export const changeThread = (member, thread, body) =>
  member.call('PATCH /threads/:id', { params: thread, body });
export const deletePost = (member, post) => member.call('DELETE /posts/:id', { params: post });
