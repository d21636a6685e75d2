name: Bali
aka: [Denpasar, Pulau Bali, Seminyak]
depth: full
country: ID
region: asia
timeZone: Asia/Makassar
at: [-8.6850, 115.1580]
categories: [beach]
rhythm: beach
tagline: Surf, rice terraces and temple smoke
expect: >-
  A Hindu island where offerings are laid on every doorstep, with surf beaches in the south and rice terraces and dance around Ubud.
  Traffic is the price: 30 km can take two hours, so many people split their nights between the coast and the hills.
  West-coast beaches have rips all year and washed-up rubbish from December to March.
  On Nyepi, a day of silence that usually falls in March, everything shuts, the airport included, and nobody may leave their hotel.
highlights: [The kecak chant on the cliff at Uluwatu, Early morning in the rice terraces, Tanah Lot as the tide comes in, A first surf lesson at Kuta, Grilled fish on the sand at Jimbaran]
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [6, 12]
climate:
  highC: [32, 32, 32, 33, 32, 31, 30, 30, 31, 32, 32, 32]
  lowC: [24, 24, 24, 25, 24, 24, 23, 23, 23, 24, 24, 24]
  rainDays: [19, 17, 14, 9, 6, 4, 4, 3, 3, 6, 10, 16]
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 8
  advice: >-
    Use Grab, Gojek or a metered Bluebird taxi for short hops, and hire a car with a driver for a day of temples.
    App cars are barred from picking up in parts of Ubud, Canggu and Uluwatu, so arrange the ride home first.
    A scooter needs a motorcycle licence and an international permit, and crashes are common.
  links: [[Seminyak, Ubud, taxi, 85], [Seminyak, Tegallalang, taxi, 105], [Seminyak, Uluwatu, taxi, 75], [Seminyak, Jimbaran, taxi, 50],
    [Seminyak, Tanah Lot, taxi, 60], [Seminyak, Canggu, taxi, 35], [Kuta, Ubud, taxi, 85], [Kuta, Tegallalang, taxi, 105],
    [Kuta, Uluwatu, taxi, 60], [Kuta, Tanah Lot, taxi, 75], [Canggu, Ubud, taxi, 85], [Canggu, Tegallalang, taxi, 100],
    [Canggu, Uluwatu, taxi, 100], [Canggu, Jimbaran, taxi, 75], [Canggu, Nusa Dua, taxi, 75], [Canggu, Sanur, taxi, 60],
    [Ubud, Sanur, taxi, 60], [Ubud, Jimbaran, taxi, 95], [Ubud, Nusa Dua, taxi, 85], [Ubud, Uluwatu, taxi, 120], [Ubud, Tanah Lot, taxi, 85],
    [Tegallalang, Sanur, taxi, 80], [Tegallalang, Jimbaran, taxi, 115], [Tegallalang, Nusa Dua, taxi, 105], [Tegallalang, Uluwatu, taxi, 140],
    [Tegallalang, Tanah Lot, taxi, 100], [Tanah Lot, Uluwatu, taxi, 125], [Tanah Lot, Jimbaran, taxi, 95], [Tanah Lot, Nusa Dua, taxi, 95],
    [Tanah Lot, Sanur, taxi, 75], [Sanur, Uluwatu, taxi, 75]]
areas:
  - { name: Seminyak, aka: [Petitenget, Kerobokan], at: [-8.6850, 115.1580], stay: true, about: "Villas, boutiques and the widest choice of restaurants, behind a long surf beach." }
  - { name: Kuta, aka: [Legian, Tuban], at: [-8.7200, 115.1710], about: "The original resort, loud and cheap, ten minutes from the runway." }
  - { name: Canggu, at: [-8.6550, 115.1320], stay: true, about: "Surf breaks and laptop cafés on former rice fields, with jammed lanes between." }
  - { name: Tanah Lot, at: [-8.6200, 115.0880], about: "A stretch of black rock and farmland north-west of the resorts." }
  - { name: Jimbaran, at: [-8.7800, 115.1650], stay: true, about: "A sheltered fishing bay just south of the airport." }
  - { name: Uluwatu, aka: [Bukit Peninsula, Pecatu], at: [-8.8200, 115.0980], stay: true, about: "Dry limestone cliffs with white coves at the foot of long stairways." }
  - { name: Nusa Dua, at: [-8.8000, 115.2310], stay: true, about: "A gated estate of large hotels on a reef lagoon." }
  - { name: Sanur, at: [-8.6900, 115.2620], stay: true, about: "A quiet, older resort beside Denpasar, with shallow water and the island boats." }
  - { name: Ubud, at: [-8.5069, 115.2625], stay: true, about: "The inland town of painters, dancers and yoga studios." }
  - { name: Tegallalang, aka: [Tampaksiring], at: [-8.4280, 115.2950], about: "Terraced valleys and spring temples on the slope north of Ubud." }
hubs:
  - { name: Ngurah Rai Airport, aka: [Bali Airport, Denpasar Airport], is: airport, code: DPS, at: [-8.7443, 115.1660], by: taxi, minutes: 45,
      how: "Use the taxi counter or the Grab pick-up point, and allow two hours if you are bound for Ubud." }
  - { name: Sanur Harbour, aka: [Pelabuhan Sanur], is: port, at: [-8.6695, 115.2610], by: taxi, minutes: 55,
      how: "Fast boats for Nusa Penida and Lembongan leave here, and the approach road jams from 7." }
dishes:
  - { name: babi guling, for: meal, about: "Spit-roast pig rubbed with turmeric, served over rice with crackling." }
  - { name: nasi campur, for: meal, about: "Rice ringed with spoonfuls of whatever the kitchen has made that day." }
  - { name: bebek betutu, for: meal, about: "Duck packed with spice paste and cooked for hours in a wrapping of leaves." }
  - { name: sate lilit, for: snack, about: "Minced fish and coconut pressed round lemongrass and grilled." }
  - { name: gado-gado, for: meal, about: "Vegetables, egg and tempeh under peanut sauce, often with prawn crackers." }
  - { name: dadar gulung, for: snack, diets: [vegetarian], about: "A green pandan pancake rolled round coconut and palm sugar." }
sights:
  - { name: Uluwatu Temple, aka: [Pura Luhur Uluwatu, Uluwatu kecak dance], is: temple, area: Uluwatu, at: [-8.8294, 115.0865], fame: 5, minutes: 150, tags: [religion, views, music], setting: outdoor, price: 2, hours: "16:30-19:00", best: sunset, book: advised,
      why: "A clifftop shrine and the kecak chant", about: "A sea temple on a 70 m cliff, where a chanting chorus performs the Ramayana at about 18:00.", tip: "The grounds open at 07:00, and the dance has its own ticket. Put glasses and phones away, as the monkeys snatch them." }
  - { name: Tanah Lot Temple, aka: [Pura Tanah Lot, Tanah Lot], is: temple, area: Tanah Lot, at: [-8.6212, 115.0868], fame: 5, minutes: 90, tags: [religion, views], setting: outdoor, price: 1, hours: "07:00-19:00", best: sunset,
      why: "The temple that the tide cuts off", about: "Thatched shrines on an offshore rock, seen from the cliff paths or from the reef at low water." }
  - { name: Tegallalang Rice Terraces, aka: [Ceking Rice Terrace], is: nature, area: Tegallalang, at: [-8.4338, 115.2791], fame: 5, minutes: 75, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-18:00", best: morning, effort: moderate,
      why: "Paddies stacked up a narrow valley", about: "Steep green steps under coconut palms, with muddy paths down and cafés and swings along the rim.", tip: "Farmers ask small tolls at their footbridges, so carry change." }
  - { name: Ubud Monkey Forest, aka: [Sacred Monkey Forest Sanctuary, Mandala Suci Wenara Wana], is: park, area: Ubud, at: [-8.5190, 115.2606], fame: 5, minutes: 90, tags: [animals, nature], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Macaques among mossy temples", about: "More than a thousand monkeys live loose in a ravine of banyans and carved bridges.", tip: "Carry no food, and report any bite or scratch to the first-aid post." }
  - { name: Seminyak Beach, aka: [Pantai Seminyak, Double Six Beach], is: beach, area: Seminyak, at: [-8.6920, 115.1580], fame: 4, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Beanbags on the sand at sundown", about: "A broad grey-gold strand that fills with football games and bar cushions late in the day.", tip: "Swim only between the red and yellow flags." }
  - { name: Tirta Empul, aka: [Pura Tirta Empul, Holy Water Temple], is: temple, area: Tegallalang, at: [-8.4156, 115.3153], fame: 4, minutes: 75, tags: [religion, history], setting: outdoor, price: 1, hours: "08:00-18:00", best: morning,
      why: "Ritual bathing at a holy spring", about: "Worshippers have queued waist-deep at these spouts since the tenth century.", tip: "Visitors may bathe in a hired sarong; bring a towel." }
  - { name: Ubud Art Market, aka: [Pasar Seni Ubud], is: market, area: Ubud, at: [-8.5074, 115.2627], fame: 4, minutes: 50, tags: [shopping, local-life], setting: mixed, price: 0, hours: "08:00-17:00", best: morning,
      why: "Baskets, batik and bargaining", about: "Craft stalls spilling into the lanes across the road from the royal palace." }
  - { name: Dance at Ubud Palace, aka: [Puri Saren Agung, Ubud Palace], is: show, area: Ubud, at: [-8.5067, 115.2627], fame: 4, minutes: 90, tags: [music, art], setting: outdoor, price: 1, hours: "19:30-21:00", best: evening,
      why: "Legong and gamelan in a royal court", about: "A different village troupe dances each night in front of the lamplit palace gate.", tip: "Seats are unreserved, so arrive half an hour before." }
  - { name: Padang Padang Beach, aka: [Pantai Labuan Sait], is: beach, area: Uluwatu, at: [-8.8112, 115.1037], fame: 4, minutes: 120, tags: [beach], setting: outdoor, price: 1, hours: "07:00-19:00", effort: moderate,
      why: "A cove reached through a rock cleft", about: "A pocket of pale sand with calm shallows inside the reef and expert surf beyond it." }
  - { name: Kuta Beach, aka: [Pantai Kuta], is: beach, area: Kuta, at: [-8.7180, 115.1686], fame: 4, minutes: 120, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The easiest place to learn to surf", about: "Waves break over sand, and instructors with foam boards wait under every tree." }
  - { name: Waterbom Bali, is: theme-park, area: Kuta, at: [-8.7285, 115.1694], fame: 3, minutes: 240, tags: [adventure], setting: outdoor, price: 3, hours: "09:00-18:00", kids: great,
      why: "Water slides in a tropical garden", about: "Trapdoor drops, a lazy river and a toddlers' pool, with plenty of shade." }
  - { name: Campuhan Ridge Walk, aka: [Bukit Campuhan], is: hike, area: Ubud, at: [-8.5036, 115.2547], fame: 3, minutes: 75, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: moderate,
      why: "A grassy spine between two rivers", about: "A paved, shadeless path of about 2 km from the temple below Campuhan bridge." }
  - { name: Gunung Kawi, aka: [Candi Tebing Gunung Kawi], is: ruins, area: Tegallalang, at: [-8.4229, 115.3112], fame: 3, minutes: 75, tags: [history, religion], setting: outdoor, price: 1, hours: "08:00-17:00", effort: moderate,
      why: "Royal shrines cut into a river cliff", about: "Ten monuments of the eleventh century at the bottom of some 300 steps through the paddies." }
  - { name: Goa Gajah, aka: [Elephant Cave], is: temple, area: Ubud, at: [-8.5234, 115.2869], fame: 3, minutes: 50, tags: [history, religion], setting: outdoor, price: 1, hours: "08:00-17:00", effort: moderate,
      why: "A cave entered by a demon's mouth", about: "A hermitage a thousand years old, with bathing pools that lay buried until the 1950s." }
  - { name: Agung Rai Museum of Art, aka: [ARMA], is: gallery, area: Ubud, at: [-8.5228, 115.2648], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "09:00-18:00", kids: dull,
      why: "Balinese painting in garden pavilions", about: "Old Kamasan cloths, crowded Batuan scenes and work by the Europeans who settled here." }
  - { name: Saraswati Temple, aka: [Pura Taman Saraswati, Ubud Water Palace], is: temple, area: Ubud, at: [-8.5060, 115.2615], fame: 3, minutes: 30, tags: [architecture, religion], setting: outdoor, price: 1, hours: "08:00-17:00",
      why: "A carved gate across a lotus pond", about: "Designed in the 1950s by the sculptor Lempad for the goddess of learning." }
  - { name: Tegenungan Waterfall, is: nature, area: Ubud, at: [-8.5753, 115.2897], fame: 3, minutes: 75, tags: [nature], setting: outdoor, price: 1, hours: "07:00-18:00", effort: moderate,
      why: "A big fall on the way to Ubud", about: "The Petanu river drops into a wide pool below a long flight of steps, and runs brown after rain." }
  - { name: Sanur Beach, aka: [Pantai Sindhu], is: beach, area: Sanur, at: [-8.6838, 115.2648], fame: 3, minutes: 120, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A calm lagoon with a cycle path", about: "Painted outriggers line several kilometres of shaded promenade; swimming needs a high tide." }
  - { name: Nusa Dua Beach, is: beach, area: Nusa Dua, at: [-8.7995, 115.2345], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Raked white sand and gentle water", about: "Reef-sheltered bays that stay fairly clean in the wet season, with a blowhole on the headland." }
  - { name: Garuda Wisnu Kencana, aka: [GWK Cultural Park], is: landmark, area: Jimbaran, at: [-8.8104, 115.1676], fame: 3, minutes: 120, tags: [art, views], setting: mixed, price: 1, hours: "09:00-20:00",
      why: "A 121 m monument to Vishnu", about: "A copper-skinned god on his eagle above an old quarry, with short dance shows through the day." }
  - { name: Bali Bird Park, aka: [Taman Burung Bali], is: zoo, area: Ubud, at: [-8.5999, 115.2518], fame: 2, minutes: 120, tags: [animals], setting: outdoor, price: 2, hours: "09:00-17:30", kids: great,
      why: "Hornbills and the rare Bali starling", about: "Walk-through aviaries arranged by Indonesian island, halfway between the coast and Ubud." }
  - { name: Potato Head Beach Club, aka: [Desa Potato Head], is: nightlife, area: Seminyak, at: [-8.6795, 115.1500], fame: 3, minutes: 120, tags: [nightlife, music], setting: mixed, price: 2, hours: "10:00-24:00", best: evening, kids: dull,
      why: "Cocktails and DJs facing the surf", about: "A lawn and pool inside a curved wall made of salvaged window shutters." }
  - { name: Batu Bolong Beach, is: beach, area: Canggu, at: [-8.6595, 115.1301], fame: 3, minutes: 100, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Longboards off dark volcanic sand", about: "Canggu's meeting place, better for surfing and a beer than for a swim." }
  - { name: Museum Pasifika, is: gallery, area: Nusa Dua, at: [-8.7998, 115.2303], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "10:00-18:00",
      why: "Asia and the Pacific on canvas", about: "Eleven quiet rooms of paintings by travelling artists, and carvings from Vanuatu." }
  - { name: Sindhu Night Market, aka: [Pasar Sindhu], is: market, area: Sanur, at: [-8.6853, 115.2608], fame: 2, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "18:00-22:00", best: evening,
      why: "Satay smoke and sweet martabak", about: "A small, tidy yard of food carts used by Sanur families and visitors alike." }
eateries:
  - { name: Made's Warung Seminyak, area: Seminyak, at: [-8.6937, 115.1678], cuisine: [indonesian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:00", kids: great, why: "Nasi campur in a busy courtyard" }
  - { name: La Lucciola, area: Seminyak, at: [-8.6830, 115.1517], cuisine: [italian], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-23:00", book: advised, why: "Pasta under thatch by the beach" }
  - { name: Merah Putih, area: Seminyak, at: [-8.6745, 115.1580], cuisine: [indonesian], price: 3, serves: [lunch, dinner], diets: [vegetarian, gluten-free], hours: "12:00-15:00,17:30-23:00", book: advised, why: "The archipelago's dishes, dressed up" }
  - { name: Biku, area: Seminyak, at: [-8.6795, 115.1545], cuisine: [indonesian, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-22:00", kids: great, why: "Curries, cakes and afternoon tea" }
  - { name: Warung Babi Guling Pak Malen, area: Seminyak, at: [-8.6864, 115.1680], cuisine: [balinese], price: 1, serves: [lunch], hours: "Mo-Sa 09:00-17:00", why: "Roast pig on Sunset Road" }
  - { name: Poppies Restaurant, area: Kuta, at: [-8.7205, 115.1733], cuisine: [indonesian, international], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-22:00", why: "A garden hidden in Kuta since 1973" }
  - { name: The Shady Shack, area: Canggu, at: [-8.6514, 115.1310], cuisine: [vegetarian, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "07:30-22:00", why: "Meat-free bowls on a leafy porch" }
  - { name: Menega Cafe, area: Jimbaran, at: [-8.7808, 115.1643], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", kids: great, why: "Snapper grilled over coconut husks", tip: "Fish is sold by weight, so watch the scales." }
  - { name: Single Fin, area: Uluwatu, at: [-8.8149, 115.0889], cuisine: [international], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "10:00-22:00", why: "Tacos above the Uluwatu break" }
  - { name: Bumbu Bali, area: Nusa Dua, at: [-8.7805, 115.2238], cuisine: [balinese], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", book: advised, why: "Ceremonial dishes as a shared feast" }
  - { name: Warung Mak Beng, area: Sanur, at: [-8.6738, 115.2629], cuisine: [balinese, seafood], price: 1, serves: [lunch, dinner], hours: "08:00-21:00", why: "Fried fish and soup since 1941" }
  - { name: Massimo, area: Sanur, at: [-8.7044, 115.2610], cuisine: [italian], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "11:00-23:00", kids: great, why: "Pizza, then the gelato queue" }
  - { name: Ibu Oka 3, aka: [Warung Babi Guling Ibu Oka], area: Ubud, at: [-8.5049, 115.2635], cuisine: [balinese], price: 1, serves: [lunch], hours: "11:00-17:00", why: "Ubud's best-known babi guling" }
  - { name: Bebek Bengil, aka: [Dirty Duck Diner], area: Ubud, at: [-8.5189, 115.2636], cuisine: [balinese], price: 2, serves: [lunch, dinner], hours: "10:00-22:00", why: "Crispy duck in paddy-side pavilions" }
  - { name: Murni's Warung, area: Ubud, at: [-8.5050, 115.2543], cuisine: [indonesian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-21:30", why: "Four floors down a river gorge" }
  - { name: Alchemy, area: Ubud, at: [-8.5063, 115.2487], cuisine: [vegan], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "07:00-21:00", why: "A long salad bar in Penestanan" }
dayTrips:
  - name: Nusa Penida
    at: [-8.7200, 115.4700]
    by: ferry
    minutes: 130
    around: taxi
    how: "Take an early fast boat from Sanur, about 45 minutes, and have a driver meet you. The last boats return around 16:30."
    about: "A dry island of huge sea cliffs and narrow, broken roads."
    sights:
      - { name: Kelingking viewpoint, aka: [Kelingking Beach], is: viewpoint, at: [-8.7510, 115.4745], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 1, hours: "07:00-18:00", effort: moderate,
          why: "The headland shaped like a dinosaur", about: "A knife-edge ridge high over a white beach.", tip: "The descent is a scramble and the surf below has drowned people, so stay on top." }
      - { name: Broken Beach, aka: [Pasih Uug], is: nature, at: [-8.7330, 115.4508], fame: 3, minutes: 50, tags: [views, nature], setting: outdoor, price: 1, hours: "07:00-18:00",
          why: "A round cove behind a sea arch", about: "An unfenced path circles a collapsed cave; keep out of the nearby rock pool, which waves sweep." }
      - { name: Crystal Bay, is: beach, at: [-8.7155, 115.4590], fame: 3, minutes: 75, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
          why: "A swim before the boat home", about: "A palm-backed bay with coral near the shore and strong currents past the islet." }
  - name: Bedugul and Jatiluwih
    at: [-8.3200, 115.1500]
    by: taxi
    minutes: 110
    around: taxi
    how: "Hire a driver for the day and leave by 8, before cloud settles on the lake."
    about: "Cool highlands of crater lakes, strawberry plots and the island's widest rice terraces."
    sights:
      - { name: Ulun Danu Beratan Temple, aka: [Pura Ulun Danu Bratan], is: temple, at: [-8.2752, 115.1668], fame: 4, minutes: 70, tags: [religion, views], setting: outdoor, price: 1, hours: "07:00-18:00",
          why: "Tiered shrines standing in a lake", about: "The water goddess's temple of 1633, some 1,200 m above the sea." }
      - { name: Jatiluwih Rice Terraces, is: hike, at: [-8.3703, 115.1313], fame: 4, minutes: 110, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-18:00", effort: moderate,
          why: "A whole mountainside of paddies", about: "Marked loops follow the channels of a shared irrigation system listed by UNESCO." }
  - name: East Bali
    at: [-8.4300, 115.5800]
    by: taxi
    minutes: 135
    around: taxi
    how: "A long day with a driver along the coast road through Candidasa."
    about: "Royal water gardens and old villages under Mount Agung."
    sights:
      - { name: Tirta Gangga, is: garden, at: [-8.4121, 115.5873], fame: 4, minutes: 70, tags: [architecture, history], setting: outdoor, price: 1, hours: "07:00-18:00", kids: great,
          why: "Stepping stones among fat carp", about: "Spring-fed pools and fountains laid out in the 1940s by the raja of Karangasem." }
      - { name: Lempuyang Temple, aka: [Pura Penataran Agung Lempuyang, Gates of Heaven], is: temple, at: [-8.3917, 115.6314], fame: 3, minutes: 120, tags: [religion, views], setting: outdoor, price: 1, hours: "06:00-17:00", effort: moderate,
          why: "A split gate that frames the volcano", about: "A hillside temple with three dragon staircases, reached by shuttle from the car park.", tip: "The lake in photographs is a mirror, and the wait for that shot can run to hours." }
      - { name: Tenganan, aka: [Tenganan Pegringsingan], is: quarter, at: [-8.4776, 115.5663], fame: 2, minutes: 60, tags: [local-life, history], setting: outdoor, price: 1, hours: "08:00-17:00",
          why: "A walled village of ikat weavers", about: "The Bali Aga keep their own calendar here and spend years on a single cloth." }
