// Makes one call with the release's purchase client and prints its reply: URL CALL [JSON].
import { createPhonePurchases } from '../../src/phone/purchases';

const [url, call, request = 'null'] = process.argv.slice(2);
const purchases = createPhonePurchases(url);

purchases[call](JSON.parse(request)).then((reply) => console.log(JSON.stringify(reply)));
