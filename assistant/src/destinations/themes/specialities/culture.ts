// Model-written. Each line is a label, other phrases that ask for it, and the guides that have it.

export const CULTURE = `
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
fast cars, ferrari, lamborghini, lambo, porsche, supercar, petrolhead, car factory: bologna monaco munich turin
Formula 1, f1, formula one, grand prix, motorsport: monaco singapore milan austin melbourne montreal
Lego, legoland: copenhagen san-diego london orlando
ruin bars, ruin bar, ruin pub: budapest
trams, tram, trolley, streetcar: lisbon san-francisco melbourne prague porto
cave hotels, cave hotel, fairy chimney: cappadocia santorini granada
weaving and crafts, weaving, loom, indigo, block print, embroidery, textile, handicraft, artisan, pottery, ceramics: oaxaca fes jaipur cusco kyoto hoi-an
Art Deco, art deco: miami new-york chicago mumbai
the Beatles, beatles: liverpool london hamburg
fado: lisbon coimbra porto
techno, berghain, warehouse party: berlin amsterdam tbilisi belgrade
beach clubs, beach club, superclub, pool party, foam party, boat party: ibiza mykonos miami cancun
full moon parties, full moon party, full moon: koh-samui
carnival, carnaval, mardi gras: rio-de-janeiro new-orleans salvador port-of-spain venice tenerife
the Day of the Dead, day of the dead, muertos, sugar skull: oaxaca mexico-city
Holi and Diwali, holi, coloured powder, colored powder, festival of colours, see diwali, celebrate diwali: jaipur varanasi udaipur delhi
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
the Great Wall, great wall, forbidden city, terracotta warrior, terracotta soldier, terracotta army, dynasty: beijing xian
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
tulips, tulip, windmill: amsterdam the-hague rotterdam
whitewashed villages, white houses, whitewashed, blue and white, white and blue: santorini mykonos bari malaga lanzarote
Māori culture, maori, haka: rotorua auckland
hula, luau, aloha, lei, ukulele: honolulu maui
floating markets, floating market: bangkok
lanterns, lantern: hoi-an chiang-mai taipei kyoto
the Danube, danube: budapest vienna bratislava belgrade
the Rhine, rhine, riesling: cologne strasbourg basel
river cruises, river cruise: budapest vienna porto luxor cologne
brutalism, brutalist, raw concrete, socialist modernism: belgrade skopje tbilisi berlin london sofia yerevan brasilia
Art Nouveau, jugendstil: riga brussels barcelona prague vienna
old universities, university town, famous university, college town: oxford cambridge boston heidelberg coimbra bologna
Holy Week, semana santa, easter procession: seville malaga antigua-guatemala granada rome
Lunar New Year, chinese new year, tet, spring festival: hong-kong taipei singapore hoi-an penang beijing
an escape from Christmas, hate christmas, skip christmas, escape christmas, avoid christmas, no christmas, ignore christmas, escaping christmas, skipping christmas: marrakesh fes istanbul luang-prabang luxor chiang-mai essaouira
St Patrick's Day, saint patrick, paddys day: dublin galway new-york boston chicago
the First World War, first world war, ww1, wwi, great war, western front, somme: lille bruges sarajevo
the Holocaust, auschwitz, concentration camp: krakow berlin warsaw amsterdam
the Crusades, crusader, templar: malta rhodes jerusalem
the Tudors, tudor, henry viii, anne boleyn: london york oxford
the Habsburgs, habsburg, austro hungarian: vienna budapest prague trieste
standing stones, stone circle, stonehenge, megalith, neolithic, druid: bath inverness malta dublin
Celtic heritage, celtic, gaelic: galway inverness dublin cardiff
Shakespeare, the bard: london oxford verona
Sherlock Holmes, sherlock: london edinburgh
James Bond, 007: monaco london lake-como montego-bay
Star Wars, jedi: orlando los-angeles tunis
superheroes, superhero: orlando los-angeles new-york
Premier League football, premier league: manchester liverpool london
cricket, test match, the ashes: melbourne london barbados mumbai sydney cape-town
rugby, six nations, all blacks: cardiff dublin auckland edinburgh cape-town toulouse
baseball, ballpark: boston chicago new-york osaka
basketball, nba: new-york los-angeles boston chicago
ice hockey, hockey, nhl: toronto montreal boston
tennis, grand slam: london melbourne paris new-york mallorca
Muay Thai, thai boxing: phuket bangkok chiang-mai koh-samui
martial arts, kung fu, karate, kickboxing: phuket bangkok beijing naha chiang-mai
sumo: tokyo osaka nagoya fukuoka
hip hop, rap: new-york atlanta los-angeles
soul music, motown, gospel: memphis new-orleans chicago atlanta
heavy metal, metalhead: helsinki oslo gothenburg
music festivals, music festival: barcelona budapest split austin lisbon amsterdam
stand-up comedy, stand up, comedy club, improv: edinburgh new-york chicago london melbourne
tailors, tailor, tailored suit, bespoke suit, suit made: hoi-an hong-kong bangkok london naples
antiques, antique, brocante: paris avignon london brussels buenos-aires
knitting, yarn, wool: reykjavik inverness bergen galway
perfume, perfumery: nice paris florence
cannabis shops, cannabis, weed, marijuana, coffeeshop, stoner: amsterdam denver vancouver toronto portland
street cats, cat lover, cats, cat: istanbul kotor malta athens
tiny countries, microstate, tiny country, small country, smallest country: san-marino monaco andorra-la-vella luxembourg malta
the Pacific War, pearl harbor, pearl harbour, war in the pacific, fought in the pacific: honolulu hiroshima naha manila singapore
car-free streets, car free, no cars, without cars, pedestrianised: venice zermatt dubrovnik fes cinque-terre ljubljana kotor
city marathons, run a marathon, half marathon, marathon runner: berlin valencia chicago london new-york boston tokyo
abandoned places, ghost town, urbex, urban exploration: berlin windhoek sarajevo tbilisi
the Bible lands, bible, biblical, footsteps of jesus: jerusalem amman izmir rome athens malta
ancient mosaics, byzantine mosaic, roman mosaic: istanbul palermo thessaloniki tunis paphos venice
frescoes, fresco: florence rome siena naples
skateboarding, skateboard, skate park, skate spot: barcelona los-angeles copenhagen berlin
French châteaux, chateaux, chateau, loire: bordeaux paris nantes
bullet trains, bullet train, shinkansen: tokyo kyoto osaka shanghai
pirates, pirate: nassau cartagena san-juan key-west
`;
