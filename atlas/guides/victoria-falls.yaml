name: Victoria Falls
aka: [Vic Falls, Mosi-oa-Tunya]
depth: full
country: ZW
region: africa
timeZone: Africa/Harare
at: [-17.9270, 25.8380]
categories: [adventure]
rhythm: nature
tagline: A mile of Zambezi going over the edge
expect: >-
  Victoria Falls is a small Zimbabwean tourist town within earshot of the water, with Zambia across the bridge and elephants on the outskirts.
  The flow peaks from March to May, when spray hides the view; by October the Zambian side is nearly dry and the rafting is at its best.
  Prices are high and in US dollars. Ask for the KAZA visa if you will cross borders, and take malaria precautions.
highlights: [A soaking on the rainforest path, Hippos from a sunset boat, Rafting the Batoka Gorge, Elephants along the Chobe River]
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 4]
climate:
  highC: [30, 30, 30, 30, 28, 25, 25, 28, 32, 34, 33, 30]
  lowC: [19, 18, 17, 14, 10, 6, 6, 9, 14, 18, 19, 19]
  rainDays: [14, 12, 8, 3, 0, 0, 0, 0, 0, 3, 9, 13]
transport:
  mode: taxi
  kmh: 32
  accessMinutes: 8
  advice: >-
    The falls are a 20-minute walk from the centre, and activities include transfers. Take taxis after dark, when elephants and buffalo come into town.
    Carry small dollar notes, and your passport for the bridge; you change taxis at the border.
  links: [[Town centre, Zambian bank, taxi, 50], [The falls, Zambian bank, taxi, 40], [Upper Zambezi, Zambian bank, taxi, 60], [Town centre, Livingstone, taxi, 65], [The falls, Livingstone, taxi, 55], [Upper Zambezi, Livingstone, taxi, 75]]
areas:
  - { name: Town centre, at: [-17.9270, 25.8380], stay: true, about: "A few streets of cafés, curio stalls and booking offices." }
  - { name: The falls, at: [-17.9260, 25.8510], about: "The park, the bridge and the rim of the gorge." }
  - { name: Upper Zambezi, at: [-17.9080, 25.8200], stay: true, about: "Safari lodges and jetties on the calm river above the drop." }
  - { name: Zambian bank, at: [-17.9230, 25.8630], about: "The eastern end of the falls, beyond two border posts." }
  - { name: Livingstone, at: [-17.8480, 25.8550], about: "Zambia's former capital, ten kilometres north." }
hubs:
  - { name: Victoria Falls Airport, is: airport, code: VFA, at: [-18.0959, 25.8390], by: taxi, minutes: 25, how: "Book a shuttle or take a taxi, as there is no bus." }
  - { name: Livingstone Airport, aka: [Harry Mwanga Nkumbula International Airport], is: airport, code: LVI, at: [-17.8218, 25.8227], by: taxi, minutes: 75, how: "A booked transfer sees you through both border posts." }
dishes:
  - { name: sadza and stew, for: meal, about: "Stiff white maize porridge, rolled in the hand and dipped in beef or goat." }
  - { name: Zambezi bream, for: meal, about: "Tilapia, fried or grilled whole." }
  - { name: muriwo une dovi, for: meal, diets: [vegetarian, vegan], about: "Leafy greens cooked with peanut butter." }
  - { name: mopane worms, for: snack, about: "Dried caterpillars, fried until crisp." }
  - { name: Zambezi lager, for: drink, about: "The beer with the falls on its label." }
sights:
  - { name: Victoria Falls rainforest walk, aka: [Victoria Falls, Victoria Falls National Park], is: nature, area: The falls, at: [-17.9250, 25.8470], fame: 5, minutes: 150, tags: [nature, views], setting: outdoor, price: 3, hours: "06:30-18:00", best: morning, kids: great,
      why: "Sixteen viewpoints facing the water", about: "A paved path runs from Devil's Cataract to Danger Point, opposite a curtain 1.7 km wide.", tip: "Bag your phone against the spray, and hold children's hands where the edge is unfenced." }
  - { name: Zambezi sunset cruise, is: boat, area: Upper Zambezi, at: [-17.9035, 25.8235], fame: 5, minutes: 135, tags: [animals, views], setting: outdoor, price: 3, hours: "16:00-18:30", best: sunset, book: advised, kids: great,
      why: "Hippos, gin and a red sky", about: "Boats drift among the islands above the falls, with drinks and snacks included." }
  - { name: Victoria Falls Bridge, is: landmark, area: The falls, at: [-17.9283, 25.8570], fame: 4, minutes: 65, tags: [views, history, adventure], setting: outdoor, price: 0, hours: "06:00-18:00",
      why: "A 1905 arch between two countries", about: "Bungee jumpers drop 111 metres from the middle of the span.", tip: "Show your passport and ask for a bridge pass, which does not use up a visa." }
  - { name: Flight of Angels, is: ride, area: Upper Zambezi, at: [-17.9115, 25.8265], fame: 4, minutes: 60, tags: [views, adventure], setting: outdoor, price: 4, hours: "08:00-17:00", book: required,
      why: "The whole chasm by helicopter", about: "A flight of about 13 minutes shows the zigzag of gorges that were once the falls." }
  - { name: Zambezi white-water rafting, is: activity, area: Town centre, at: [-17.9265, 25.8385], fame: 4, minutes: 420, tags: [adventure, sport], setting: outdoor, price: 4, hours: "Jul 15-Jan 07:00-16:00", book: required, effort: hard, kids: no,
      why: "Grade five rapids in a basalt gorge", about: "Expect to be thrown in, and to climb some 200 metres out at the end; the minimum age is 15." }
  - { name: Devil's Pool, aka: [Livingstone Island], is: activity, area: Zambian bank, at: [-17.9170, 25.8600], fame: 4, minutes: 120, tags: [adventure, views], setting: outdoor, price: 4, hours: "Aug 25-Dec 07:30-09:30,10:30-12:30,15:30-17:30", book: required, effort: moderate, kids: no,
      why: "A guided swim on the very lip", about: "At low water a launch from the Zambian shore lands on the island where Livingstone first looked over." }
  - { name: Knife-Edge Bridge, aka: [Eastern Cataract], is: nature, area: Zambian bank, at: [-17.9255, 25.8635], fame: 4, minutes: 110, tags: [nature, views], setting: outdoor, price: 2, hours: "06:00-18:00",
      why: "Zambia's closer, wetter view", about: "A footbridge crosses through the spray, and a steep path drops to the Boiling Pot.", tip: "Expect bare rock from October to December. Baboons snatch any visible food." }
  - { name: Zambezi National Park game drive, is: nature, area: Upper Zambezi, at: [-17.8965, 25.8150], fame: 4, minutes: 190, tags: [animals, nature], setting: outdoor, price: 4, hours: "06:00-09:10,14:50-18:00", book: advised, kids: great,
      why: "A safari ten minutes from town", about: "Riverside tracks pass elephant, giraffe and buffalo, most reliably in the dry months." }
  - { name: Victoria Falls Hotel, is: landmark, area: Town centre, at: [-17.9297, 25.8425], fame: 3, minutes: 45, tags: [history, architecture], setting: mixed, price: 0, hours: "10:00-20:00", kids: dull,
      why: "Edwardian corridors and warthog lawns", about: "The railway's hotel of 1904 is aligned on the bridge and hung with imperial cartoons." }
  - { name: Batoka Gorge zip line and swing, is: activity, area: The falls, at: [-17.9322, 25.8505], fame: 3, minutes: 75, tags: [adventure], setting: outdoor, price: 4, hours: "09:00-16:30", book: advised,
      why: "Step off the rim on a rope", about: "Three wires of rising alarm cross the gorge beside the Lookout Café." }
  - { name: Victoria Falls Canopy Tour, is: activity, area: The falls, at: [-17.9312, 25.8500], fame: 3, minutes: 130, tags: [adventure, nature], setting: outdoor, price: 3, hours: "08:00-16:30", book: advised, kids: great, effort: moderate,
      why: "Gentle slides through gorge forest", about: "Nine short cables and a rope bridge have views of the rapids." }
  - { name: Vulture feeding at Safari Lodge, is: activity, area: Upper Zambezi, at: [-17.9150, 25.8190], fame: 3, minutes: 40, tags: [animals], setting: outdoor, price: 0, hours: "12:50-13:50", kids: great,
      why: "Wild vultures drop in at one o'clock", about: "A guide explains their decline before putting out scraps below the deck." }
  - { name: The Big Tree, is: nature, area: Upper Zambezi, at: [-17.9125, 25.8410], fame: 3, minutes: 15, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A baobab over a thousand years old", about: "Early traders camped beneath it before crossing the river.", tip: "Go by taxi, because elephants use this road." }
  - { name: Elephant's Walk, is: shop, area: Town centre, at: [-17.9245, 25.8400], fame: 3, minutes: 50, tags: [shopping, art], setting: mixed, price: 0, hours: "09:00-17:00",
      why: "Shona sculpture at fixed prices", about: "Studios and galleries surround a shaded courtyard." }
  - { name: Jafuta Heritage Centre, is: museum, area: Town centre, at: [-17.9244, 25.8402], fame: 2, minutes: 25, tags: [history, art], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "Beadwork and tools of local peoples", about: "One room introduces Ndebele, Tonga, Lozi and Shona life." }
  - { name: Open-air curio market, is: market, area: Town centre, at: [-17.9238, 25.8405], fame: 3, minutes: 45, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "08:00-17:00", best: morning,
      why: "Rows of stone hippos to haggle over", about: "Carvers sell outdoors on Adam Stander Drive, and women sell baskets and cloth in the halls." }
  - { name: Chinotimba market, is: market, area: Town centre, at: [-17.9400, 25.8290], fame: 2, minutes: 60, tags: [local-life, food], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-17:00", best: morning,
      why: "Where the town itself does its shopping", about: "Township stalls sell dried fish, greens and second-hand clothes; ask before taking photographs." }
  - { name: Crocodile Ranch, is: zoo, area: Upper Zambezi, at: [-17.9020, 25.8185], fame: 2, minutes: 55, tags: [animals], setting: outdoor, price: 2, hours: "08:30-16:30", kids: great,
      why: "Nile crocodiles from egg to giant", about: "Keepers show visitors round the pens of a commercial skin farm." }
  - { name: The Boma drum show, is: show, area: Upper Zambezi, at: [-17.9165, 25.8170], fame: 4, minutes: 120, tags: [music, food], setting: mixed, price: 4, hours: "19:00-22:30", best: evening, book: required, kids: great,
      why: "A game buffet and a drum for everyone", about: "Dancers and drummers perform under thatch, and the price includes dinner." }
  - { name: River Brewing Company, is: nightlife, area: Town centre, at: [-17.9250, 25.8395], fame: 2, minutes: 75, tags: [nightlife, music], setting: mixed, price: 1, hours: "12:00-22:00", best: evening, kids: dull,
      why: "Small-batch beer and local bands", about: "River guides drink beside the tanks at the town's microbrewery." }
  - { name: Livingstone Museum, is: museum, area: Livingstone, at: [-17.8488, 25.8553], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 1, hours: "09:00-16:30; Dec 25,Jan 1 off",
      why: "The explorer's letters and coat", about: "Zambia's oldest museum runs from early humans to independence." }
  - { name: Mosi-oa-Tunya rhino walk, is: nature, area: Livingstone, at: [-17.8720, 25.8100], fame: 3, minutes: 180, tags: [animals, adventure], setting: outdoor, price: 4, hours: "07:00-10:00,14:30-17:30", book: required, kids: no, effort: moderate,
      why: "On foot to guarded white rhinos", about: "Armed rangers lead small groups, aged 12 and over, close to the park's few animals." }
eateries:
  - { name: The Lookout Café, area: The falls, at: [-17.9320, 25.8503], cuisine: [international], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-21:00", book: advised, why: "Crocodile kebabs on the gorge's rim" }
  - { name: Rainforest Café, area: The falls, at: [-17.9248, 25.8473], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-17:00", why: "Dry off without leaving the park" }
  - { name: The Three Monkeys, area: Town centre, at: [-17.9257, 25.8400], cuisine: [pizza, grill], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", kids: great, why: "Pizza beside an old railway carriage" }
  - { name: Dusty Road, area: Town centre, at: [-17.9410, 25.8270], cuisine: [zimbabwean], price: 3, serves: [dinner], diets: [vegetarian], hours: "Mo-Sa 18:00-21:30", book: required, why: "Township cooking over open fires" }
  - { name: Stanley's Terrace, area: Town centre, at: [-17.9298, 25.8430], cuisine: [afternoon-tea, international], price: 3, serves: [lunch, snack], hours: "11:00-18:00", why: "High tea in sight of the spray" }
  - { name: The Livingstone Room, area: Town centre, at: [-17.9295, 25.8428], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 19:00-22:00", book: required, kids: no, why: "Dress up for the old dining room" }
  - { name: Jungle Junction, area: Town centre, at: [-17.9290, 25.8437], cuisine: [buffet], price: 3, serves: [breakfast, dinner], diets: [vegetarian], hours: "07:00-10:00,19:00-22:00", why: "A garden buffet with masked dancers" }
  - { name: Cassia Restaurant, aka: [Ilala Lodge], area: Town centre, at: [-17.9268, 25.8415], cuisine: [international], price: 3, serves: [lunch, dinner], hours: "12:00-14:00,18:30-21:30", book: advised, why: "Game and bream on Ilala's terrace" }
  - { name: Shearwater Café, area: Town centre, at: [-17.9263, 25.8378], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:30-21:30", why: "Espresso and burgers on the main road" }
  - { name: Lola's Tapas and Carnivore, area: Town centre, at: [-17.9258, 25.8368], cuisine: [spanish, grill], price: 2, serves: [lunch, dinner], hours: "11:00-21:30", why: "Kudu and impala as small plates" }
  - { name: In Da Belly, area: Town centre, at: [-17.9235, 25.8360], cuisine: [zimbabwean], price: 1, serves: [breakfast, lunch, dinner], hours: "07:00-21:30", kids: great, why: "Sadza by the rest camp's pool" }
  - { name: Nam Took, area: Town centre, at: [-17.9246, 25.8399], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-21:00", why: "Thai curries above the craft shops" }
  - { name: MaKuwa-Kuwa, area: Upper Zambezi, at: [-17.9151, 25.8193], cuisine: [international], price: 4, serves: [breakfast, dinner], hours: "07:00-10:00,18:30-22:00", book: advised, why: "Warthog fillet above a lit waterhole" }
  - { name: Buffalo Bar, area: Upper Zambezi, at: [-17.9149, 25.8191], cuisine: [pub], price: 2, serves: [lunch, drinks], hours: "11:00-22:00", why: "Light lunches with elephants below" }
  - { name: Baines Restaurant, area: Upper Zambezi, at: [-17.9050, 25.8270], cuisine: [international], price: 3, serves: [lunch, dinner], hours: "11:00-21:30", book: advised, why: "Tables on the river bank" }
  - { name: Olga's Italian Corner, area: Livingstone, at: [-17.8505, 25.8560], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30", why: "Pizza that funds a training school" }
  - { name: Café Zambezi, area: Livingstone, at: [-17.8535, 25.8545], cuisine: [zambian, caribbean], price: 1, serves: [lunch, dinner], hours: "10:00-22:00", why: "Goat stew and jerk chicken in a yard" }
dayTrips:
  - { name: Chobe National Park, at: [-17.8200, 25.1300], by: bus, minutes: 100, around: car, how: "Tours collect at about 7 and cross into Botswana at Kazungula, with lunch included. Your visa must allow re-entry.", about: "A river front with one of Africa's largest elephant populations.",
      sights: [
        { name: Chobe River cruise, is: boat, at: [-17.8040, 25.1470], fame: 5, minutes: 170, tags: [animals, nature], setting: outdoor, price: 4, hours: "09:00-18:00", book: required, kids: great, why: "Elephants swimming to the islands", about: "Boats from Kasane edge up to buffalo, hippos and basking crocodiles." },
        { name: Chobe riverfront game drive, is: nature, at: [-17.8400, 25.1400], fame: 4, minutes: 150, tags: [animals], setting: outdoor, price: 3, hours: "06:30-18:00", book: required, why: "Lions and giraffe by open truck", about: "Sandy tracks drop from Sedudu Gate to the floodplain." } ],
      eateries: [ { name: Chobe Safari Lodge, at: [-17.8055, 25.1465], cuisine: [buffet], price: 3, serves: [lunch], hours: "12:30-14:30", why: "A riverside buffet between outings" } ] }
  - { name: Hwange National Park, at: [-18.7300, 26.9500], by: car, minutes: 150, around: car, how: "Go with a safari operator, leaving at dawn on the potholed Bulawayo road.", about: "Zimbabwe's largest park, where game gathers at pumped waterholes.",
      sights: [
        { name: Hwange Main Camp game drive, is: nature, at: [-18.7310, 26.9520], fame: 4, minutes: 240, tags: [animals, nature], setting: outdoor, price: 4, hours: "06:00-18:00", book: required, why: "Herds queuing at Nyamandhlovu Pan", about: "A raised platform overlooks the busiest water from July to October." },
        { name: Painted Dog Conservation centre, is: museum, at: [-18.6740, 26.9420], fame: 2, minutes: 50, tags: [animals, science], setting: mixed, price: 0, hours: "08:00-16:30", kids: great, why: "The story of Africa's wild dogs", about: "A hall built partly of snare wire leads to enclosures for injured animals." } ] }
  - { name: Mukuni, at: [-17.9050, 25.9400], by: taxi, minutes: 70, around: taxi, how: "Cross the bridge and hire a Zambian taxi for the round trip.", about: "The seat of the Leya chief, on a sandy ridge east of the falls.",
      sights: [
        { name: Mukuni village tour, is: quarter, at: [-17.9050, 25.9400], fame: 2, minutes: 90, tags: [local-life, history], setting: outdoor, price: 1, hours: "08:30-16:30", why: "A resident's tour of a working village", about: "Guides lead you among thatched compounds, and the fee goes to the community." },
        { name: Mukuni carvers' market, is: market, at: [-17.9055, 25.9395], fame: 1, minutes: 30, tags: [shopping, art], setting: outdoor, price: 0, hours: "08:30-16:30", why: "Bowls and animals from their makers", about: "The selling is persistent, and bargaining is expected." } ] }
