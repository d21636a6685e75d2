// Model-written. Each line is a label, other phrases that ask for it, and the guides that have it.

export const OUTDOORS = `
balloon flights, balloon, hot air balloon, ballooning: cappadocia luxor marrakesh
overwater villas, overwater, over water, water villa: male tahiti nadi
limestone karst, karst, limestone, longtail: krabi ha-long el-nido guilin
rice terraces, rice terrace, rice paddy, rice field, paddy: bali guilin hoi-an chiang-mai
pandas, panda: chengdu
kangaroos and koalas, kangaroo, koala, wombat, quokka, platypus: brisbane hobart adelaide perth cairns melbourne sydney
penguins, penguin: cape-town ushuaia galapagos melbourne
giant tortoises, tortoise, giant tortoise, darwin, booby, iguana: galapagos mahe
sloths, sloth, toucan, hummingbird, quetzal, pura vida: la-fortuna panama-city
llamas, llama, alpaca, condor: cusco arequipa la-paz san-pedro-de-atacama
bears and wolves, bear, grizzly, wolf, wolves: yellowstone anchorage banff brasov
moose and bison, moose, elk, bison: yellowstone banff anchorage
elephants, elephant: arusha victoria-falls nairobi chiang-mai kandy luang-prabang
elephant sanctuaries, elephant sanctuary: chiang-mai luang-prabang chiang-rai phuket
whale sharks, whale shark: male cancun cebu
horse riding, horseback, horse, pony, gallop, galloping: ulaanbaatar reykjavik mendoza bishkek yellowstone
puffins, puffin: reykjavik lofoten
caves, cave, caving, cavern, stalactite, underground river: ljubljana ha-long tulum merida guilin
geysers, geyser: yellowstone reykjavik rotorua san-pedro-de-atacama
giant trees, giant tree, redwood, sequoia: yosemite san-francisco
cactus country, cactus, cacti, saguaro: phoenix sedona los-cabos oaxaca
cowboy country, cowboy, wild west, ranch, rodeo: yellowstone sedona moab phoenix santa-fe dallas calgary
Route 66: grand-canyon santa-fe chicago los-angeles
camel rides, camel, bedouin: marrakesh petra muscat dubai cairo
kitesurfing, kitesurf, kiteboarding, windsurfing, windsurf: essaouira zanzibar cape-town mauritius aruba lanzarote maui
mountain biking, mountain bike, mtb, singletrack, bike park: moab queenstown vancouver rotorua innsbruck sedona madeira
cycling climbs, road cycling, road bike, tour de france, giro: mallorca dolomites annecy tenerife nice
motorbike tours, motorbike, motorcycle: hanoi chiang-mai da-nang pokhara
white-water rafting, rafting, whitewater, white water, rapids: victoria-falls la-fortuna queenstown pokhara moab interlaken ljubljana
paragliding, paraglide, hang gliding: interlaken pokhara annecy queenstown rio-de-janeiro
canoe trips, canoe, canoeing: banff stockholm toronto inverness rovaniemi
bioluminescence, bioluminescent, glowing water, glowing plankton: san-juan male krabi montego-bay
glow-worms, glowworm: rotorua auckland
shark cage diving, shark cage, cage diving, great white: cape-town adelaide
flamingos, flamingo: san-pedro-de-atacama aruba merida nairobi cagliari
monkeys, monkey: la-fortuna kota-kinabalu bali langkawi kandy
crocodiles and alligators, crocodile, alligator, croc, gator: cairns miami new-orleans victoria-falls
huskies, husky, dog sledding, dog sled, dogsled, mushing: rovaniemi tromso anchorage
icebergs, iceberg: reykjavik puerto-natales ushuaia anchorage
fjords, fjord: bergen lofoten tromso queenstown
black sand beaches, black sand, black beach: reykjavik tenerife maui lanzarote santorini
pink sand beaches, pink sand, pink beach: nassau chania
hut-to-hut walking, hut to hut, mountain hut, rifugio, via ferrata: dolomites chamonix innsbruck zermatt queenstown
Alpine meadows, alpine meadow, wildflower: dolomites interlaken zermatt innsbruck banff
naturist beaches, naturist, nudist, nude beach: gran-canaria split ibiza montpellier lanzarote
the Dead Sea, dead sea: amman jerusalem tel-aviv
the Red Sea, red sea: sharm-el-sheikh hurghada
year-round spring, eternal spring, spring all year, spring weather all year: medellin madeira tenerife gran-canaria cuenca antigua-guatemala
the backwaters, backwaters, houseboat, ayurveda: kochi
`;

/** What lies beyond every guide, listed with the guides that travellers set out from. */
export const EXCURSIONS = `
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
the Amazon, amazon, piranha, anaconda, jaguar, capybara, pink dolphin: quito cusco la-paz
salt flats, salt flat, uyuni, altiplano: san-pedro-de-atacama la-paz
Himalayan treks, base camp, annapurna, sherpa, teahouse trek: kathmandu pokhara
snow leopards, snow leopard: bishkek almaty ulaanbaatar
the outback, outback, uluru, red centre: adelaide perth cairns
the steppe, steppe, grassland, yurt, nomadic, gobi, genghis, eagle hunter: ulaanbaatar bishkek almaty
tea country, tea plantation, tea estate, tea field, tea garden: kandy kochi chiang-rai hangzhou
lavender fields, lavender, lavender field, petanque: avignon marseille nice
`;
