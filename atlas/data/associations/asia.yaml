# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
tokyo: >-
  Shibuya Crossing, Shinjuku, Akihabara, Harajuku, Mount Fuji, capsule hotels, convenience stores,
  konbini, vending machines, gachapon, maid cafés, cat cafés, arcades, Godzilla, Gundam, Hello
  Kitty, Totoro, Pikachu, sumo, omakase, yakitori, listening bars, tiny bars, stationery, fountain
  pens, streetwear, denim, gadgets, Lost in Translation, Blade Runner, neon in the rain, punctual
  trains, heated toilets, teamLab, kitchen knives, jazz cafés, robots, salarymen, conveyor-belt
  sushi, the busiest crossing, sleeping pods, claw machines, giant screens, raw fish at dawn
kyoto: >-
  bamboo groves, red gates, moss gardens, raked gravel, tatami, paper screens, futons, wooden
  townhouses, kaiseki, tofu, matcha, maples, koi, bonsai, haiku, calligraphy, ikebana, wabi-sabi,
  Memoirs of a Geisha, Spirited Away, forest bathing, incense, geishas, temple gardens, tea
  ceremonies, a thousand orange gates, sliding doors, silk kimonos
osaka: >-
  takoyaki, okonomiyaki, Dotonbori, Super Nintendo World, standing bars, neon in the rain, kitchen
  knives, Koyasan
nara: bowing deer, a giant Buddha, stone lanterns, mochi, Yoshino
kanazawa: >-
  gold leaf, lacquer, tea houses, Shirakawa-go, thatched farmhouses, the Japanese Alps, sake, snow
  crab, craftsmen
hiroshima: >-
  the atomic bomb, the Peace Park, paper cranes, Miyajima, a floating gate, oysters, the Shimanami
  Kaido, the Inland Sea
sapporo: >-
  Hokkaido, Niseko, deep powder, Japow, the Snow Festival, ice sculptures, miso ramen, crab, outdoor
  baths in the snow, waist-deep snow
fukuoka: Kyushu, tonkotsu, yatai stalls, Beppu, porcelain
nagoya: Ghibli Park, Toyota, the Nakasendo, Suzuka, post towns
naha: Okinawa, karate, centenarians, coral islets, an aquarium
seoul: >-
  K-pop idols, Blackpink, Gangnam, Squid Game, sheet masks, glass skin, cosmetics, fried chicken,
  tteokbokki, hanbok, hanok lanes, jjimjilbang, the DMZ, esports, PC cafés, noraebang, themed cafés,
  all-night shopping, tabletop grills, ten-step skincare, photo booths
busan: fish markets, a city beach, hillside villages, the film festival, seaside temples
jeju: women divers, tangerines, lava tubes, Hallasan, the Olle trails
beijing: >-
  the Great Wall, the Forbidden City, Peking duck, hutongs, emperors, the Ming dynasty, Mao, tai
  chi, kung fu, Mulan, temple fairs, Lunar New Year, a wall across the mountains
shanghai: >-
  the Bund, soup dumplings, xiaolongbao, the maglev, the French Concession, supertall towers, water
  towns, Blade Runner
xian: >-
  the Terracotta Army, hand-pulled noodles, city walls, the Tang dynasty, Mount Hua, a plank walk,
  clay soldiers
chengdu: >-
  numbing peppercorns, mapo tofu, chilli oil, tea houses, mahjong, a giant Buddha, Jiuzhaigou, Kung
  Fu Panda
guilin: >-
  the Li River, Yangshuo, pointed green hills, karst peaks, cormorant fishermen, bamboo rafts,
  morning mist, river fog, ink paintings, rice terraces
hangzhou: West Lake, green tea, silk, willows, pagodas, classical gardens
guangzhou: >-
  Cantonese cooking, roast goose, the Canton Fair, wholesale markets, dim sum trolleys, bamboo
  steamers
shenzhen: electronics markets, drones, gadgets, robots, driverless taxis, LED towers
hong-kong: >-
  the Star Ferry, Victoria Peak, junks, roast goose, egg tarts, milk tea, Wong Kar-wai, Bruce Lee,
  kung fu films, Blade Runner, neon in the rain, vertical living, dragon boats, Lunar New Year,
  horse racing, the Sevens, tailors, dim sum trolleys, bamboo steamers
macau: baccarat, egg tarts, Portuguese squares, the highest bungee
taipei: >-
  night markets, stinky tofu, beef noodles, soup dumplings, oolong, Jiufen, Spirited Away, sky
  lanterns, Lunar New Year, scooters, convenience stores, Taroko
kaohsiung: pagodas, harbour art, mango ice, Tainan
bangkok: >-
  tuk-tuks, woks, Khao San Road, sky bars, golden temples, mango sticky rice, papaya salad, green
  curry, foot massages, mega malls, Chatuchak, tailors, river boats, cabarets, The Hangover, boat
  noodles, markets on boats
chiang-mai: >-
  cooking classes, khao soi, sky lanterns, Yi Peng, monk chats, silent retreats, vipassana, hill
  tribes, Pai, the Mae Hong Son loop, scooters, saffron robes, massage schools, night bazaars,
  rescued elephants, water pistols, lanterns floating into the sky, elephant rescues
chiang-rai: the White Temple, the Golden Triangle, hill tribes, tea hills, morning mist
phuket: >-
  Patong, Phi Phi, the Andaman Sea, James Bond Island, Muay Thai camps, fitness camps, pool villas,
  the Similans, longtail boats
krabi: >-
  Railay, limestone cliffs, longtail boats, Koh Lanta, Phi Phi, the Andaman Sea, mangroves,
  deep-water soloing, beach bungalows, glowing plankton
koh-samui: >-
  Koh Tao, Koh Phangan, dive schools, fire shows, detox resorts, The White Lotus, pool villas, beach
  bungalows, coconut groves, neon paint, body paint, buckets on the sand, fire dancers
pattaya: Walking Street, cabarets, jet skis, go-go bars
hanoi: >-
  plastic stools, swarms of scooters, motorbikes, bia hoi, bun cha, Train Street, Sapa, the Ha Giang
  loop, Ninh Binh, water puppets, conical hats, noodle soup, Tet, tiny stools, street kitchens,
  plastic chairs, cold beer on the kerb
ha-long: >-
  junks, limestone towers, emerald water, floating villages, overnight cruises, sea kayaks, morning
  mist, rocks rising from the sea
hoi-an: >-
  silk lanterns, tailors, made-to-measure suits, yellow walls, basket boats, bicycles, cooking
  classes, water buffalo, Tet, conical hats, paper lanterns on the river
ho-chi-minh-city: >-
  Saigon, the Cu Chi tunnels, the Mekong Delta, swarms of scooters, iced coffee, the Vietnam War
da-nang: the Golden Bridge, the Hai Van Pass, a city beach, a dragon bridge, motorbikes
hue: imperial tombs, the Perfume River, a citadel, incense villages
luang-prabang: >-
  monks at dawn, orange robes, saffron robes, alms bowls, sticky rice, the Mekong, slow boats,
  turquoise pools, temple bells, French villas
vientiane: the Mekong, golden stupas, Vang Vieng, river tubing
siem-reap: >-
  Angkor Wat, tree roots over temples, stone faces, Lara Croft, overgrown ruins, floating villages,
  apsara dancers, orange robes, tuk-tuks, temples in the jungle, lotus ponds, sunrise over the
  towers
phnom-penh: the Killing Fields, the Khmer Rouge, the Mekong, Kampot pepper
yangon: golden stupas, Shwedagon, tea shops
singapore: >-
  Marina Bay Sands, Supertrees, Changi, chilli crab, chicken rice, Crazy Rich Asians, spotless
  streets, air conditioning, Sentosa, the Night Safari, Raffles, rooftop pools, shophouses, Lunar
  New Year, Little India, a garden city, an indoor waterfall, vertical gardens
kuala-lumpur: >-
  the Petronas Towers, the Batu Caves, nasi lemak, roti canai, satay, mega malls, rooftop pools
penang: char kway teow, shophouses, Peranakan mansions, clan jetties, murals, Lunar New Year
malacca: Peranakan cooking, trishaws, the spice trade, shophouses
langkawi: mangroves, a sky bridge, eagles, duty-free shops, hornbills, halal resorts
kota-kinabalu: >-
  Borneo, Mount Kinabalu, Sipadan, hornbills, pygmy elephants, rafflesia, pitcher plants,
  longhouses, fireflies, canopy walks, leeches, orangutans, red apes
bandar-seri-begawan: water villages, the Sultan, golden domes
johor-bahru: Legoland, outlet malls
bali: >-
  Ubud, Canggu, Uluwatu, the Gilis, Lombok, Nusa Penida, smoothie bowls, sound baths, breathwork,
  yoga teacher training, Eat Pray Love, pool villas, floating breakfasts, jungle swings, scooters,
  gamelan, flower offerings, frangipani, healers, bamboo houses, surf camps, boho style, monkey
  forests, rice terraces
yogyakarta: >-
  Borobudur, Prambanan, Java, batik, shadow puppets, gamelan, Merapi, Bromo, stupas at sunrise
jakarta: mega malls, traffic jams, nasi goreng, old Batavia
el-nido: >-
  Palawan, Coron, hidden lagoons, outrigger boats, limestone towers, castaway beaches, sea kayaks,
  beach huts, glowing plankton
cebu: >-
  sardine shoals, thresher sharks, Moalboal, Bohol, the Chocolate Hills, tarsiers, lechon,
  canyoneering, outrigger boats
manila: jeepneys, Intramuros, karaoke, mega malls, adobo
delhi: >-
  rickshaws, car horns, spice markets, chaat, butter chicken, kebabs, the Red Fort, the Golden
  Triangle, Sufi shrines, Gandhi, Sikh temples, wedding shopping, the Raj, sacred cows, incense,
  twenty million people
agra: the Taj Mahal, white marble, a monument to love, the Golden Triangle, a marble tomb
jaipur: >-
  Rajasthan, the Pink City, hill forts, block printing, gemstones, turbans, saris, stepwells,
  peacocks, palace hotels, The Best Exotic Marigold Hotel, Ranthambore, the Pushkar camel fair,
  kites, the Golden Triangle, sacred cows, marble courtyards, coloured powder, painted elephants
udaipur: >-
  Rajasthan, lake palaces, palace hotels, royal weddings, miniature paintings, rooftop dinners,
  Octopussy
varanasi: >-
  burning ghats, funeral pyres, a holy river, evening aarti, sadhus, boats at dawn, sitars, silk
  saris, Shiva, Kashi, life and death, Sarnath, marigolds, darshan, sacred cows, incense, temple
  bells
goa: >-
  beach shacks, psytrance, hippies, vindaloo, fish curry, feni, scooters, Portuguese churches, yoga
  shalas
kochi: >-
  Kerala, houseboats, Munnar, Kathakali, Chinese fishing nets, spice gardens, cardamom, coconut
  curries, banana-leaf meals, oil massages, monsoon rain, hill stations, verandahs, tea hills, rice
  barges
mumbai: >-
  Bollywood, vada pav, local trains, dabbawalas, cricket, Marine Drive, Shantaram, car horns, twenty
  million people, film songs
kolkata: >-
  Durga Puja, Tagore, yellow taxis, Bengali sweets, Mother Teresa, the Sundarbans, the Raj, book
  stalls, faded grandeur
chennai: >-
  Tamil temples, gopurams, filter coffee, idli, Carnatic music, silk saris, Pondicherry, Tirupati,
  darshan
bengaluru: start-ups, brewpubs, Mysore, Coorg, filter coffee
kathmandu: >-
  Everest, Sherpas, prayer flags, prayer wheels, stupas, momos, yaks, singing bowls, Tibetan
  monasteries, dal bhat, the hippie trail, Chitwan, the highest mountains, rope bridges, the roof of
  the world, thin air
pokhara: >-
  Annapurna, teahouses, Poon Hill, Mustang, paragliders, rhododendrons, dal bhat, porters, prayer
  flags, the highest mountains
thimphu: >-
  the Tiger's Nest, Gross National Happiness, dzongs, clifftop monasteries, archery, masked dances,
  prayer flags, a Himalayan kingdom, Shangri-La, chanting monks, butter tea, yaks, a monastery on a
  cliff
kandy: >-
  Ceylon tea, the blue train to Ella, Sigiriya, the Temple of the Tooth, misty hills, hill stations,
  tea pickers, cinnamon, Adam's Peak, tea bungalows, verandahs, green hillsides, a train with open
  doors
colombo: hoppers, crab curry, Galle, Ceylon, cricket, Geoffrey Bawa
male: >-
  atolls, seaplanes, sandbanks, private islands, house reefs, glass floors, barefoot luxury,
  butlers, manta rays, glowing plankton, underwater restaurants, a ladder into the sea, halal
  resorts, huts over the water
samarkand: >-
  the Registan, turquoise domes, blue domes, blue tiles, mosaics, madrasas, Islamic scholars,
  Tamerlane, Bukhara, Khiva, caravans, plov, Marco Polo, suzani, astronomers
tashkent: ornate metro stations, plov, Soviet modernism, Soviet mosaics, melons
almaty: >-
  the Tian Shan, wild apples, Charyn Canyon, Shymbulak, Soviet mosaics, Soviet bus stops, snow
  leopards
bishkek: >-
  the Tian Shan, Issyk-Kul, Song-Kul, yurts, horse treks, herders, felt rugs, mare's milk, the Pamir
  Highway, Soviet bus stops, snow leopards, felt tents, fermented milk, eagle hunters
ulaanbaatar: >-
  gers, herders, Naadam, throat singing, wrestlers, wild horses, endless grass, empty horizons, big
  skies, cashmere, mare's milk, the Trans-Mongolian, felt tents, fermented milk, eagle hunters
astana: futuristic monuments, the steppe, bitter winters
lahore: Mughal gardens, qawwali, food streets, truck art
islamabad: the Karakoram Highway, Hunza, K2, truck art
dhaka: rickshaws, river ferries, biryani
