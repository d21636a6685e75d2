import { phrases } from '../../understanding/text/phrases';
import type { Theme } from './theme';

const SPECIALITY_WEIGHT = 3;

// Model-written. Each line is a label, other phrases that ask for it, and the guides that have it.

const FOOD_AND_DRINK = `
pizza, neapolitan: naples rome
pasta, carbonara, ragu, bolognese, tortellini, parmesan, nonna: bologna rome florence bari naples
aperitivo, aperol, spritz, negroni, dolce vita, vespa, gelato, piazza: rome florence milan venice amalfi-coast lake-como
lemon groves, lemon, lemon grove, limoncello: amalfi-coast cinque-terre naples
truffles, truffle, barolo: turin siena bologna
tapas, jamon, sangria, sherry, siesta, orange tree: seville granada madrid san-sebastian malaga cordoba
pintxos, pintxo, basque: san-sebastian bilbao
paella: valencia
custard tarts, custard tart, pastel de nata, pasteis de nata, azulejo, tile, yellow tram: lisbon porto coimbra
port wine, douro: porto
croissants, croissant, baguette, patisserie, macaron, bistro, beret: paris lyon bordeaux
fondue, raclette, cowbell, yodel, yodelling: zermatt interlaken lucerne annecy chamonix
chocolate: brussels bruges zurich turin oaxaca
waffles, waffle, moules, trappist: brussels bruges ghent antwerp
tavernas, taverna, ouzo, feta, souvlaki, gyros, mamma mia: chania corfu rhodes santorini athens
beer halls, beer hall, oktoberfest, lederhosen, bratwurst, pretzel, stein: munich nuremberg salzburg prague
coffee houses, sachertorte, strudel, schnitzel: vienna budapest salzburg
Irish pubs, irish pub, guinness, craic, trad music: dublin galway cork
whisky, scotch, single malt, peat, dram: inverness edinburgh glasgow
rum, rum punch, daiquiri: barbados havana montego-bay san-juan saint-lucia
tequila and mezcal, tequila, mezcal, mariachi, margarita: oaxaca guadalajara mexico-city puerto-vallarta
tacos, taco, al pastor, mole, tortilla: mexico-city oaxaca guadalajara merida
ceviche, pisco: lima arequipa
steak, asado, malbec, gaucho, empanada: buenos-aires mendoza montevideo
barbecue, bbq, brisket, ribs, soul food, fried chicken: austin memphis nashville charleston houston
Creole cooking, gumbo, cajun, beignet, jambalaya, bayou: new-orleans
sushi and ramen, sushi, ramen, izakaya, matcha, wagyu, bullet train, shinkansen, vending machine: tokyo osaka kyoto fukuoka sapporo
Korean food, kimchi, korean bbq, soju, bibimbap: seoul busan
dim sum, yum cha: hong-kong guangzhou macau
hotpot, hot pot, sichuan, szechuan: chengdu
bubble tea, boba: taipei kaohsiung
pho, banh mi, egg coffee: hanoi ho-chi-minh-city hoi-an
Thai cooking, pad thai, sticky rice, tom yum, muay thai, tuk tuk: bangkok chiang-mai phuket
hawker food, hawker, laksa, durian: singapore penang kuala-lumpur
curry, thali, biryani, dosa, chai, masala: delhi mumbai jaipur kochi chennai kolkata
baklava and meze, baklava, meze, mezze, kebab, turkish delight, bosphorus: istanbul izmir
hummus and falafel, hummus, falafel, shawarma: amman tel-aviv beirut jerusalem
tagines, tagine, couscous, riad, kasbah, medina: marrakesh fes essaouira
jollof, suya, fufu: accra lagos dakar
injera, coffee ceremony: addis-ababa
coffee farms, coffee farm, coffee plantation, coffee grows, coffee is grown: medellin antigua-guatemala san-jose chiang-rai
lobster, lobster roll, chowder: boston halifax
maple syrup, poutine: montreal quebec-city
cheese: paris lyon annecy amsterdam bologna
khachapuri, khinkali, qvevri, orange wine: tbilisi
pierogi, vodka: krakow warsaw gdansk
afternoon tea, cream tea, scone, stately home, downton, bridgerton: bath london york oxford
`;

const CULTURE = `
tango, milonga, evita: buenos-aires montevideo
flamenco: seville granada cordoba madrid
salsa, rumba, reggaeton, bachata, merengue: havana medellin san-juan cartagena santo-domingo
samba, bossa nova, capoeira, caipirinha: rio-de-janeiro salvador
reggae, bob marley, jerk chicken, dancehall: kingston montego-bay
steel bands, steel band, steel drum, steel pan, calypso, soca: port-of-spain barbados saint-lucia
classic cars and cigars, cigar, classic car, old car, vintage car, mojito: havana
country music, honky tonk, bluegrass, line dancing, cowboy boot, dolly parton: nashville austin memphis
jazz, brass band: new-orleans new-york chicago
the blues, blues, elvis, graceland: memphis chicago new-orleans
Afrobeats, afrobeat, highlife, amapiano, detty december: accra lagos johannesburg dakar
civil rights history, civil rights, black history, martin luther king: atlanta memphis washington
American history, founding fathers, american revolution, us history, civil war: washington boston philadelphia charleston
African heritage, slave trade, diaspora, african roots: accra dakar salvador
Jewish heritage, jewish, kosher, synagogue: krakow prague jerusalem new-york budapest
New Year fireworks, fireworks, firework, nye, hogmanay: sydney rio-de-janeiro edinburgh madeira london taipei
Songkran, water fight: chiang-mai bangkok
the Camino, camino: santiago-de-compostela porto
fast cars, ferrari, supercar, petrolhead, f1, formula 1, formula one, grand prix, motorsport: monaco bologna singapore munich turin
Lego, legoland: copenhagen san-diego london orlando
ruin bars, ruin bar, ruin pub: budapest
trams, tram, trolley, streetcar: lisbon san-francisco melbourne prague porto
cave hotels, cave hotel, fairy chimney: cappadocia santorini granada
weaving and crafts, weaving, textile, handicraft, artisan, pottery, ceramics: oaxaca fes jaipur cusco kyoto hoi-an
Art Deco, art deco: miami new-york chicago mumbai
the Beatles, beatles: liverpool london hamburg
fado: lisbon coimbra porto
techno, berghain, warehouse party: berlin amsterdam tbilisi belgrade
beach clubs, beach club, superclub, pool party, foam party, boat party: ibiza mykonos miami cancun
full moon parties, full moon party, full moon: koh-samui
carnival, carnaval, mardi gras: rio-de-janeiro new-orleans salvador port-of-spain venice tenerife
the Day of the Dead, day of the dead, muertos, frida: oaxaca mexico-city
Holi and Diwali, holi, coloured powder, colored powder, festival of colours, diwali, sari: jaipur varanasi udaipur delhi
Bollywood: mumbai
the Ganges, ganges, ghat, sadhu: varanasi
maharajas' palaces, maharaja, maharajah, rajput: jaipur udaipur
Mughal monuments, mughal, taj mahal, taj: agra delhi jaipur
ancient Egypt, pharaoh, mummy, hieroglyph, hieroglyphics, sphinx, tutankhamun, nile, felucca, cleopatra: luxor cairo aswan
pyramids, pyramid: cairo mexico-city merida
the Incas, inca, incan, machu picchu, sacred valley: cusco
the Maya, maya, mayan, chichen itza, cenote: merida tulum cancun
the Aztecs, aztec: mexico-city
ancient Rome, roman, gladiator, caesar, aqueduct, colosseum, pompeii: rome naples split verona tunis izmir avignon
ancient Greece, greek myth, greek mythology, greek god, zeus, acropolis, minotaur, percy jackson, philosopher: athens heraklion rhodes
the Vikings, viking, norse, saga, longship: oslo reykjavik lofoten stockholm york bergen
samurai and geisha, samurai, geisha, ninja, kimono, tea ceremony, ryokan, torii, shogun, zen garden: kyoto kanazawa nara tokyo
the Renaissance, renaissance, michelangelo, da vinci, medici, botticelli, caravaggio: florence rome venice milan
the Impressionists, impressionist, impressionism, monet: paris
Dutch masters, van gogh, rembrandt, vermeer: amsterdam the-hague
Gaudí, gaudi: barcelona
Moorish palaces, moorish, alhambra: granada seville cordoba
the Ottomans, ottoman, byzantine, sultan: istanbul sarajevo thessaloniki
the Silk Road, silk road, caravanserai: samarkand tashkent xian
the Great Wall, great wall, forbidden city, terracotta warrior, terracotta army, dynasty: beijing xian
Angkor, khmer, jungle temple, tomb raider: siem-reap
the Soviet past, soviet, ussr, iron curtain, eastern bloc: riga tbilisi berlin vilnius tallinn sofia bucharest yerevan
Dracula, vampire, transylvania: brasov
Harry Potter, hogwarts, potterhead, wizard: london edinburgh oxford orlando york
Middle-earth, lord of the rings, hobbit, lotr, tolkien, hobbiton: queenstown rotorua wellington
Game of Thrones, kings landing, westeros: dubrovnik belfast split
The Sound of Music, sound of music, hills are alive, von trapp, edelweiss: salzburg
Highland scenery, highlands, outlander, kilt, bagpipe, tartan, glen, loch, munro, nessie: inverness
English villages, thatched, thatched cottage, cotswolds, village green, jane austen: bath oxford cambridge york
K-pop, kpop, k drama, kdrama, k beauty, bts, skincare: seoul busan
anime, manga, ghibli, pokemon, nintendo, mario, otaku, kawaii: tokyo osaka kyoto nagoya
Hollywood, movie star, film star, film studio, celebrity, celeb: los-angeles
Disney, disneyland, mickey, disney princess: orlando los-angeles paris tokyo hong-kong
space centres, rocket, nasa, astronaut, space mad: orlando houston toulouse washington
dinosaurs, dinosaur, fossil, t rex: london new-york chicago berlin washington calgary
Santa Claus, santa, father christmas, elves: rovaniemi
hygge, cinnamon bun, fika: copenhagen stockholm gothenburg
saunas, sauna, ice swimming, cold plunge, ice bath: helsinki rovaniemi tallinn oslo
gondolas, gondola, gondolier: venice
canals, canal: venice amsterdam bruges ghent annecy
tulips, tulip, windmill, clog: amsterdam the-hague rotterdam
blue domes, blue dome, white houses, whitewashed, blue and white, white and blue: santorini mykonos
Māori culture, maori, haka: rotorua auckland
hula, luau, aloha, lei, ukulele: honolulu maui
floating markets, floating market: bangkok
lanterns, lantern: hoi-an chiang-mai taipei kyoto
the Danube, danube: budapest vienna bratislava belgrade
the Rhine, rhine, riesling: cologne strasbourg basel
river cruises, river cruise: budapest vienna porto luxor cologne
pirates, pirate: nassau cartagena san-juan key-west
`;

const OUTDOORS = `
balloon flights, balloon, hot air balloon, ballooning: cappadocia luxor marrakesh
overwater villas, overwater, over water, water villa, on stilts: male tahiti nadi
limestone karst, karst, limestone, longtail: krabi ha-long el-nido guilin
rice terraces, rice terrace, rice paddy, rice field, paddy: bali guilin hoi-an chiang-mai
pandas, panda: chengdu
kangaroos and koalas, kangaroo, koala, wombat, quokka, platypus: brisbane hobart adelaide perth cairns melbourne sydney
penguins, penguin: cape-town ushuaia galapagos melbourne
giant tortoises, tortoise, giant tortoise, darwin, booby, iguana: galapagos mahe
sloths, sloth, toucan, hummingbird, quetzal, pura vida: la-fortuna panama-city
llamas, llama, alpaca, condor: cusco arequipa la-paz san-pedro-de-atacama
bears and moose, bear, grizzly, moose, elk, bison, wolves: yellowstone banff anchorage
elephants, elephant: arusha victoria-falls nairobi chiang-mai kandy luang-prabang
elephant sanctuaries, elephant sanctuary: chiang-mai luang-prabang chiang-rai phuket
whale sharks, whale shark: male cancun cebu
horse riding, horseback, horse, pony, gallop, galloping: ulaanbaatar reykjavik mendoza bishkek yellowstone
puffins, puffin: reykjavik lofoten
caves, cave, caving, cavern, stalactite, underground river: ljubljana ha-long tulum merida guilin
geysers, geyser: yellowstone reykjavik rotorua san-pedro-de-atacama
giant trees, giant tree, redwood, sequoia: yosemite san-francisco
cactus country, cactus, cacti, saguaro, cowboy, wild west, ranch, rodeo, route 66: sedona phoenix moab santa-fe grand-canyon
camel rides, camel, bedouin: marrakesh petra muscat dubai cairo
kitesurfing, kitesurf, kiteboarding, windsurfing, windsurf: essaouira zanzibar cape-town mauritius aruba lanzarote maui
the backwaters, backwaters, houseboat, ayurveda: kochi
`;

/** What lies beyond every guide, listed with the guides that travellers set out from. */
const EXCURSIONS = `
gorilla trekking, gorilla, chimp, chimpanzee, silverback: kigali kampala
tiger reserves, tiger: jaipur kathmandu delhi
lemurs, lemur, baobab, chameleon: antananarivo
orangutans, orangutan, proboscis: kota-kinabalu
Komodo dragons, komodo: bali
polar bears, polar bear, svalbard, walrus, greenland: tromso anchorage reykjavik
Antarctica, antarctic, cape horn: ushuaia
the Serengeti and the Mara, serengeti, masai mara, maasai, great migration, wildebeest, kilimanjaro, kili: arusha nairobi
the Namib, namib, sossusvlei, skeleton coast: windhoek
Easter Island, moai: santiago
snow monkeys, snow monkey: tokyo kanazawa
the Sahara, sahara, berber, atlas mountains: marrakesh fes
the Amazon, amazon, piranha, anaconda, jaguar: quito cusco la-paz
salt flats, salt flat, uyuni, altiplano: san-pedro-de-atacama la-paz
Himalayan treks, base camp, annapurna, sherpa, teahouse trek: kathmandu pokhara
the outback, outback, uluru, red centre: adelaide perth cairns
the steppe, steppe, grassland, yurt, nomadic, gobi, genghis, eagle hunter: ulaanbaatar bishkek almaty
tea country, tea plantation, tea estate, tea field, tea garden: kandy kochi chiang-rai hangzhou
lavender fields, lavender, lavender field, petanque: avignon marseille nice
`;

export const SPECIALITY_THEMES: Record<string, Theme> = Object.fromEntries(
  [
    ...[FOOD_AND_DRINK, CULTURE, OUTDOORS].flatMap(parseSpecialities),
    ...parseSpecialities(EXCURSIONS).map((theme) => ({ ...theme, isExcursion: true })),
  ].map((theme) => [`speciality:${theme.label}`, theme]),
);

function parseSpecialities(table: string): Theme[] {
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const [terms = '', guideIds = ''] = line.split(': ');
      const [label = ''] = phrases(terms);
      return {
        label,
        terms: terms.toLowerCase(),
        guideIds: guideIds.split(' '),
        weight: SPECIALITY_WEIGHT,
      };
    });
}
