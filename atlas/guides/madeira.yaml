name: Madeira
aka: [Funchal, Ilha da Madeira]
depth: full
country: PT
region: europe
timeZone: Atlantic/Madeira
at: [32.6480, -16.9085]
categories: [adventure, hidden-gems]
rhythm: nature
tagline: Levada paths between cliff and cloud
expect: >-
  Madeira is a steep volcanic island of laurel forest and banana terraces, with footpaths along its irrigation channels and a mild climate all year.
  It has few sandy beaches, and the peaks can be cold and clouded while Funchal basks.
  The official trails charge a fee and need a slot on the SIMplifica website, which also lists closures. Crosswinds sometimes shut the airport.
highlights: [Above the clouds on Pico do Arieiro, A wicker toboggan from Monte, Lava pools at Porto Moniz, Beef skewers and poncha]
bestMonths: [4, 5, 6, 7, 9, 10]
nights: [5, 8]
climate:
  highC: [20, 20, 21, 21, 22, 24, 26, 27, 27, 25, 23, 21]
  lowC: [14, 14, 14, 15, 16, 18, 20, 21, 20, 19, 17, 15]
  rainDays: [8, 7, 7, 6, 3, 1, 0, 1, 3, 7, 8, 9]
closingDays: Dec 25 off
transport:
  mode: car
  kmh: 32
  accessMinutes: 8
  advice: >-
    Walk or take the yellow buses in Funchal, and hire a car with enough power for very steep lanes. Tunnels make the coast quick, while mountain roads are slow.
    Trailhead car parks fill early, and hikers' minibuses solve one-way walks.
  links: [[Funchal, Central peaks, car, 45], [Monte, Central peaks, car, 30], [Funchal, Curral das Freiras, car, 35], [Curral das Freiras, Central peaks, car, 60], [Monte, Curral das Freiras, car, 35], [Câmara de Lobos, Central peaks, car, 50], [Funchal, Rabaçal, car, 65], [Curral das Freiras, Rabaçal, car, 80], [Central peaks, Rabaçal, car, 95], [Funchal, Santana, car, 45], [Curral das Freiras, Santana, car, 65]]
areas:
  - { name: Funchal, at: [32.6480, -16.9085], stay: true, about: "The capital, in an amphitheatre above its harbour, with the big hotels to the west." }
  - { name: Monte, at: [32.6755, -16.9020], about: "Cool hillside estates and gardens over the city." }
  - { name: Câmara de Lobos, at: [32.6485, -16.9755], about: "A fishing cove under vineyards and a great cliff." }
  - { name: Central peaks, at: [32.7355, -16.9100], about: "Bare ridges at 1,800 metres and the forest below them." }
  - { name: Curral das Freiras, at: [32.7200, -16.9660], about: "A chestnut-growing village at the bottom of a huge hollow." }
  - { name: Machico, aka: [Caniçal], at: [32.7300, -16.7500], stay: true, about: "The drier east end, near the airport." }
  - { name: Santana, at: [32.8050, -16.8820], about: "Green farmland on the wet north coast." }
  - { name: Rabaçal, at: [32.7545, -17.1335], about: "A wooded valley of springs at the edge of the high plateau." }
hubs:
  - { name: Madeira Airport, aka: [Cristiano Ronaldo International Airport], is: airport, code: FNC, at: [32.6942, -16.7760], by: car, minutes: 25, how: "Follow the VR1 west, or take the Aerobus along the Funchal seafront." }
  - { name: Port of Funchal, is: port, at: [32.6418, -16.9150], by: walk, minutes: 20, how: "Walk round the harbour from the cruise and Porto Santo berths." }
dishes:
  - { name: espetada, for: meal, about: "Beef rubbed with garlic and bay, grilled and hung on a skewer at the table." }
  - { name: espada with banana, for: meal, about: "Soft white fillets of deep-sea scabbardfish under fried banana." }
  - { name: lapas, for: snack, about: "Limpets sizzled in their shells with garlic butter." }
  - { name: bolo do caco, for: snack, diets: [vegetarian], about: "Flat sweet-potato bread, split and buttered hot." }
  - { name: poncha, for: drink, about: "Cane spirit whisked with honey and citrus, stronger than it tastes." }
sights:
  - { name: Pico do Arieiro, aka: [Pico do Areeiro], is: viewpoint, area: Central peaks, at: [32.7355, -16.9287], fame: 5, minutes: 100, tags: [views, nature], setting: outdoor, price: 1, hours: "24/7", best: morning, daylight: true, effort: moderate,
      why: "Drive to a summit above the clouds", about: "Steps lead along a knife-edge ridge to the Ninho da Manta lookout.", tip: "The path on to Pico Ruivo is hard and often closed, so check before counting on it." }
  - { name: Monte Palace Tropical Garden, is: garden, area: Monte, at: [32.6752, -16.9010], fame: 5, minutes: 120, tags: [nature, art], setting: outdoor, price: 2, hours: "09:30-18:00", effort: moderate,
      why: "Tree ferns, tiles and koi in a ravine", about: "A former hotel's grounds, filled with cycads, Japanese bridges and Zimbabwean sculpture." }
  - { name: Ponta de São Lourenço trail, aka: [PR8], is: hike, area: Machico, at: [32.7433, -16.7010], fame: 5, minutes: 180, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-18:30", effort: moderate, book: required,
      why: "Red cliffs with sea on both sides", about: "A stepped path rolls out along the island's treeless eastern tail.", tip: "There is no shade and usually a strong wind." }
  - { name: Levada das 25 Fontes, aka: [PR6], is: hike, area: Rabaçal, at: [32.7545, -17.1335], fame: 4, minutes: 220, tags: [nature], setting: outdoor, price: 1, hours: "08:00-18:00", effort: moderate, book: required, best: morning,
      why: "Heather tunnels to a dripping pool", about: "The best-known levada walk, with a short branch to the Risco waterfall." }
  - { name: Cabo Girão, is: viewpoint, area: Câmara de Lobos, at: [32.6566, -17.0045], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 1, hours: "09:00-19:00", daylight: true, kids: great,
      why: "A glass floor 580 metres over the sea", about: "Tiny fields lie at the foot of the cliff, straight under your shoes." }
  - { name: Funchal cable car, aka: [Teleférico do Funchal], is: ride, area: Funchal, at: [32.6473, -16.9021], fame: 4, minutes: 70, tags: [views], setting: mixed, price: 2, hours: "09:00-17:45", kids: great,
      why: "Over rooftops and ravines to Monte", about: "Cabins rise from the old town seafront in about a quarter of an hour." }
  - { name: Monte toboggan run, aka: [Carreiros do Monte], is: ride, area: Monte, at: [32.6757, -16.9028], fame: 4, minutes: 50, tags: [adventure, local-life], setting: outdoor, price: 2, hours: "Mo-Sa 09:00-17:30; Jan 1,Aug 14,Aug 15 off", kids: great,
      why: "Down a public road in a wicker sledge", about: "Two men in boaters steer you two kilometres to Livramento, still well above the centre." }
  - { name: Mercado dos Lavradores, is: market, area: Funchal, at: [32.6487, -16.9038], fame: 4, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Fr 07:00-19:00; Sa 07:00-14:00", best: morning,
      why: "Scabbardfish, flowers and odd fruit", about: "A 1940 market hall with tile panels and a fish floor at the back.", tip: "Ask the price before fruit goes in the bag, as some stalls charge outrageously." }
  - { name: Funchal old town, aka: [Zona Velha, Rua de Santa Maria], is: quarter, area: Funchal, at: [32.6479, -16.9010], fame: 4, minutes: 55, tags: [art, nightlife, history], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Painted doors and poncha bars", about: "A fishermen's street of restaurants runs east to the yellow São Tiago fort." }
  - { name: Câmara de Lobos harbour, is: quarter, area: Câmara de Lobos, at: [32.6482, -16.9753], fame: 4, minutes: 55, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The cove that Churchill painted", about: "Striped boats are hauled up below taverns where fishermen play cards." }
  - { name: Blandy's Wine Lodge, is: activity, area: Funchal, at: [32.6477, -16.9107], fame: 4, minutes: 70, tags: [food, history], setting: indoor, price: 2, hours: "Mo-Fr 10:00-18:00; Sa 10:00-13:00", book: advised, kids: dull,
      why: "Madeira ageing in warm attics", about: "A tour through the barrel lofts ends with a tasting from dry to sweet." }
  - { name: Madeira Botanical Garden, is: garden, area: Monte, at: [32.6622, -16.8955], fame: 3, minutes: 85, tags: [nature, views], setting: outdoor, price: 2, hours: "09:00-17:30", effort: moderate,
      why: "A carpet of clipped red and green", about: "Terraces of succulents and native plants look over the harbour." }
  - { name: Eira do Serrado, is: viewpoint, area: Curral das Freiras, at: [32.7105, -16.9622], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Straight down into the Nuns' Valley", about: "A short paved path reaches a balcony over the village where nuns hid from pirates." }
  - { name: Balcões walk, aka: [Vereda dos Balcões, PR11], is: hike, area: Central peaks, at: [32.7355, -16.8863], fame: 3, minutes: 70, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-18:00", kids: great, book: required,
      why: "The easiest levada, with tame finches", about: "A broad level path from Ribeiro Frio ends facing the high peaks." }
  - { name: Levada do Caldeirão Verde, aka: [PR9], is: hike, area: Santana, at: [32.7837, -16.9060], fame: 4, minutes: 270, tags: [nature, adventure], setting: outdoor, price: 1, hours: "08:00-18:00", effort: hard, book: required, kids: no,
      why: "Four tunnels to a green cauldron", about: "A narrow ledge runs from Queimadas through laurel forest to a tall waterfall.", tip: "Bring a torch and a head for heights." }
  - { name: Santana thatched houses, aka: [Casas Típicas de Santana], is: landmark, area: Santana, at: [32.8053, -16.8823], fame: 3, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Triangular cottages with red doors", about: "A small preserved group by the town hall now serves as craft shops." }
  - { name: Funchal Cathedral, aka: [Sé do Funchal], is: church, area: Funchal, at: [32.6482, -16.9083], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Fr 09:15-11:00,12:00-17:00; Sa 09:15-12:00",
      why: "A Moorish ceiling of island cedar", about: "Sugar money built this plain-fronted church in the early 1500s." }
  - { name: Museum of Sacred Art, aka: [Museu de Arte Sacra do Funchal], is: gallery, area: Funchal, at: [32.6496, -16.9085], fame: 2, minutes: 55, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Fr 10:00-17:00; Sa 10:00-13:00", kids: dull,
      why: "Flemish altarpieces paid for in sugar", about: "Large panels from Bruges and Antwerp hang in the former bishop's palace." }
  - { name: Quinta das Cruzes Museum, is: museum, area: Funchal, at: [32.6507, -16.9140], fame: 2, minutes: 55, tags: [history, art], setting: mixed, price: 1, hours: "Tu-Sa 10:00-17:30",
      why: "A manor house and orchid garden", about: "Furniture made from sugar crates stands beside English and Indian pieces." }
  - { name: CR7 Museum, aka: [Museu CR7], is: museum, area: Funchal, at: [32.6440, -16.9138], fame: 2, minutes: 35, tags: [sport], setting: indoor, price: 1, hours: "Mo-Fr 10:00-17:00", kids: great,
      why: "Ronaldo's trophies in his home town", about: "One large room of cups, golden boots and match balls." }
  - { name: Dolphin and whale cruise, is: boat, area: Funchal, at: [32.6455, -16.9095], fame: 4, minutes: 190, tags: [animals, nature], setting: outdoor, price: 3, hours: "10:20-13:30,14:50-18:00", kids: great, book: advised,
      why: "Pilot whales a few miles out", about: "Catamarans leave the marina morning and afternoon for deep water close to shore." }
  - { name: Madeira Whale Museum, aka: [Museu da Baleia], is: museum, area: Machico, at: [32.7360, -16.7405], fame: 2, minutes: 80, tags: [animals, history, science], setting: indoor, price: 2, hours: "Tu-Su 10:30-18:00", kids: great,
      why: "From harpoons to conservation", about: "Life-size models and old boats in Caniçal, where whaling ended in 1981." }
  - { name: Cristo Rei at Garajau, is: viewpoint, area: Funchal, at: [32.6385, -16.8505], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sunset across the bay of Funchal", about: "An art deco Christ of 1927 faces the ocean from a cactus-covered headland." }
  - { name: Funchal seafront, aka: [Praça do Povo], is: square, area: Funchal, at: [32.6463, -16.9065], fame: 2, minutes: 40, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The hillside lights from the pier", about: "Families stroll between the marina and gardens laid out on flood rubble." }
eateries:
  - { name: Armazém do Sal, area: Funchal, at: [32.6477, -16.9067], cuisine: [portuguese], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 12:00-15:00,18:30-22:30; Sa 18:30-22:30", book: advised, why: "Careful cooking in an old salt store" }
  - { name: Gavião Novo, area: Funchal, at: [32.6479, -16.9010], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", why: "The day's fish shown on a tray" }
  - { name: Restaurante do Forte, area: Funchal, at: [32.6468, -16.8985], cuisine: [portuguese], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", book: advised, why: "Tables on the yellow fort's ramparts" }
  - { name: Venda da Donna Maria, area: Funchal, at: [32.6481, -16.9023], cuisine: [madeiran], price: 2, serves: [lunch, dinner], hours: "12:00-22:30", why: "Grandmother's recipes in the old town" }
  - { name: Il Gallo d'Oro, area: Funchal, at: [32.6385, -16.9255], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 19:00-22:00", book: required, kids: no, why: "The island's grandest tasting menu" }
  - { name: Doca do Cavacas, area: Funchal, at: [32.6353, -16.9478], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:30-22:00", book: advised, why: "Limpets on a rock above the waves" }
  - { name: Golden Gate Grand Café, area: Funchal, at: [32.6477, -16.9093], cuisine: [cafe, portuguese], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-22:00", why: "A wicker-chair corner café from 1841" }
  - { name: Fábrica Santo António, area: Funchal, at: [32.6503, -16.9065], cuisine: [bakery], price: 1, serves: [snack], hours: "Mo-Fr 09:00-19:00; Sa 09:00-13:00", why: "Molasses cake and fennel sweets" }
  - { name: A Bica, area: Funchal, at: [32.6491, -16.9040], cuisine: [madeiran], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 11:30-21:30", why: "Tuna and fried cornmeal by the market" }
  - { name: Afternoon tea at Reid's Palace, area: Funchal, at: [32.6405, -16.9240], cuisine: [afternoon-tea], price: 4, serves: [snack], diets: [vegetarian], hours: "15:00-17:30", book: required, why: "Scones on the chequered terrace" }
  - { name: Vila do Peixe, area: Câmara de Lobos, at: [32.6488, -16.9785], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", why: "Pick a fish for the wood grill" }
  - { name: Restaurante Santo António, area: Câmara de Lobos, at: [32.6720, -16.9795], cuisine: [madeiran, grill], price: 2, serves: [lunch, dinner], hours: "12:00-23:00", kids: great, why: "Hanging beef skewers since 1966" }
  - { name: Restaurante Ribeiro Frio, area: Central peaks, at: [32.7347, -16.8863], cuisine: [madeiran], price: 2, serves: [lunch], hours: "11:00-17:00", why: "Trout and a log fire in the forest" }
  - { name: Sabores do Curral, area: Curral das Freiras, at: [32.7203, -16.9650], cuisine: [madeiran], price: 2, serves: [lunch], hours: "Tu-Su 11:00-17:00", why: "Chestnut soup on a roof terrace" }
  - { name: Quinta do Furão, area: Santana, at: [32.8228, -16.8850], cuisine: [madeiran], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:30,19:00-21:30", why: "A vineyard table on the north cliffs" }
  - { name: Muralha's Bar, area: Machico, at: [32.7368, -16.7385], cuisine: [seafood], price: 1, serves: [lunch, dinner], hours: "Tu-Su 12:00-22:00", why: "Octopus and whelks in Caniçal" }
dayTrips:
  - { name: Porto Moniz and Fanal, at: [32.8400, -17.1400], by: car, minutes: 60, around: car, how: "Cross by São Vicente and return over the Paul da Serra plateau.", about: "The wild north-west corner.",
      sights: [
        { name: Porto Moniz natural pools, is: beach, at: [32.8680, -17.1715], fame: 5, minutes: 120, tags: [beach, nature], setting: outdoor, price: 1, hours: "09:00-17:00; Jun-Sep 09:00-19:00", kids: great, why: "Swim in lava basins beside the surf", about: "Tide-filled pools with lifeguards and changing rooms, shut when the swell is high." },
        { name: Fanal Forest, is: nature, at: [32.8095, -17.1410], fame: 4, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "Ancient laurels looming out of fog", about: "Cattle graze between twisted til trees that predate the island's discovery." },
        { name: Seixal beach, is: beach, at: [32.8220, -17.1030], fame: 3, minutes: 60, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", why: "Black sand below green cliffs", about: "A small natural beach sheltered by the harbour wall." } ],
      eateries: [ { name: Cachalote, at: [32.8675, -17.1662], cuisine: [seafood], price: 2, serves: [lunch], hours: "12:00-16:00", why: "Lunch on the rocks since 1969" } ] }
  - { name: South-west coast, at: [32.7200, -17.1700], by: car, minutes: 45, around: car, how: "Follow the tunnels west past Ribeira Brava.", about: "The sunniest shore, planted with bananas and sugar cane.",
      sights: [
        { name: Ponta do Sol, is: quarter, at: [32.6795, -17.1045], fame: 3, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", why: "A village wedged between two cliffs", about: "A few cobbled streets meet a pebble beach and an arched stone pier." },
        { name: Calheta beach, is: beach, at: [32.7195, -17.1755], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "Imported sand and calm water", about: "Two golden strips face each other behind breakwaters." },
        { name: Ponta do Pargo Lighthouse, is: viewpoint, at: [32.8140, -17.2630], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, why: "The island's western edge", about: "A 1922 light stands on a cliff nearly 300 metres high." } ] }
  - { name: Porto Santo, at: [33.0590, -16.3350], by: ferry, minutes: 170, around: taxi, how: "The Lobo Marinho usually sails at 8 and returns in the evening. Check the day: it skips some weekdays and stops for several weeks early in the year.", about: "A low, dry neighbour with the beach that Madeira lacks.",
      sights: [
        { name: Porto Santo beach, is: beach, at: [33.0565, -16.3350], fame: 3, minutes: 210, tags: [beach], setting: outdoor, price: 0, hours: "Apr-Oct 24/7", kids: great, why: "Nine kilometres of soft yellow sand", about: "It starts at the port and runs the length of the south coast." },
        { name: Portela viewpoint, is: viewpoint, at: [33.0665, -16.3170], fame: 2, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "Apr-Oct 24/7", daylight: true, why: "Windmills above the whole strand", about: "A roadside terrace on the hill behind the harbour." } ] }
