name: Bangkok
aka: [Krung Thep, Krung Thep Maha Nakhon]
depth: full
country: TH
region: asia
timeZone: Asia/Bangkok
at: [13.7286, 100.5340]
categories: [city]
tagline: Gilded temples and pavement kitchens
expect: >-
  Bangkok keeps its palaces and great temples beside the Chao Phraya, and its malls, towers and bars along the Skytrain to the east.
  Good food costs little at almost any hour. The heat is draining all year, traffic locks solid at rush hour and the air is often poor from January to March.
  Temples require covered shoulders and knees, and many small restaurants shut for Songkran in mid-April.
highlights:
  - The Grand Palace and the Reclining Buddha
  - Supper from the stalls of Yaowarat Road
  - A longtail boat through the Thonburi canals
  - A weekend morning at Chatuchak
  - A day among the ruins of Ayutthaya
bestMonths: [11, 12, 1, 2]
nights: [3, 5]
climate:
  highC: [33, 34, 35, 36, 35, 34, 33, 33, 33, 33, 33, 32]
  lowC: [23, 25, 26, 27, 27, 26, 26, 26, 25, 25, 24, 23]
  rainDays: [2, 2, 3, 5, 13, 14, 15, 17, 19, 14, 4, 1]
transport:
  mode: metro
  kmh: 24
  accessMinutes: 15
  advice: >-
    The BTS Skytrain and the MRT avoid the traffic but are run separately; the MRT takes bank cards, and its blue line reaches Chinatown and Wat Pho.
    River boats leave from Sathorn pier below Saphan Taksin station. Elsewhere use Grab or a metered taxi, and agree a tuk-tuk fare before getting in.
  links:
    - [Riverside, Rattanakosin, ferry, 40]
    - [Riverside, Banglamphu, ferry, 50]
    - [Riverside, Thonburi, ferry, 35]
    - [Rattanakosin, Thonburi, ferry, 20]
    - [Banglamphu, Thonburi, ferry, 35]
    - [Khlong San, Riverside, ferry, 20]
    - [Khlong San, Chinatown, ferry, 25]
    - [Khlong San, Rattanakosin, ferry, 35]
    - [Bangkok Noi, Rattanakosin, ferry, 25]
    - [Bangkok Noi, Banglamphu, ferry, 25]
    - [Banglamphu, Siam, taxi, 35]
    - [Banglamphu, Silom, taxi, 35]
    - [Dusit, Banglamphu, taxi, 15]
    - [Dusit, Rattanakosin, taxi, 20]
    - [Dusit, Siam, taxi, 25]
    - [Dusit, Silom, taxi, 35]
    - [Bang Krachao, Silom, ferry, 45]
    - [Bang Krachao, Sukhumvit, ferry, 40]
    - [Bang Krachao, Siam, ferry, 55]
    - [Bang Krachao, Riverside, ferry, 55]
    - [Bang Krachao, Khlong San, ferry, 65]
    - [Bang Krachao, Chinatown, ferry, 55]
    - [Bang Krachao, Rattanakosin, ferry, 65]
    - [Bang Krachao, Banglamphu, ferry, 70]
    - [Bang Krachao, Thonburi, ferry, 70]
    - [Bang Krachao, Bangkok Noi, ferry, 80]
    - [Bang Krachao, Phasi Charoen, ferry, 75]
    - [Bang Krachao, Dusit, ferry, 70]
    - [Bang Krachao, Ratchathewi, ferry, 60]
    - [Bang Krachao, Chatuchak, ferry, 70]
    - [Bang Krachao, Taling Chan, ferry, 90]
    - [Bang Krachao, Samrong, ferry, 55]
    - [Bang Krachao, Bang Pu, ferry, 80]
    - [Taling Chan, Silom, taxi, 45]
    - [Taling Chan, Rattanakosin, taxi, 35]
    - [Taling Chan, Banglamphu, taxi, 30]
    - [Bang Pu, Silom, taxi, 70]
    - [Bang Pu, Samrong, taxi, 30]
areas:
  - { name: Rattanakosin, aka: [Old City, Phra Nakhon], at: [13.7500, 100.4935], stay: true,
      about: "The moated royal quarter of 1782, packed by day and nearly empty after dark." }
  - { name: Banglamphu, aka: [Khao San], at: [13.7580, 100.5000], stay: true,
      about: "Guesthouses, shophouse kitchens and monasteries, a fair walk from any train." }
  - { name: Chinatown, aka: [Yaowarat, Samphanthawong], at: [13.7400, 100.5095], stay: true,
      about: "Gold dealers and wholesale alleys that give way to food stalls at dusk." }
  - { name: Riverside, aka: [Bang Rak, Charoen Krung], at: [13.7220, 100.5150], stay: true,
      about: "The old foreign trading quarter, where the big hotels run their own boats." }
  - { name: Silom, aka: [Sathorn], at: [13.7265, 100.5325], stay: true,
      about: "Office towers between Lumphini Park and the river, on both rail systems." }
  - { name: Siam, aka: [Pathum Wan, Ratchaprasong], at: [13.7455, 100.5345], stay: true,
      about: "A mile of malls joined by raised walkways around the Skytrain interchange." }
  - { name: Sukhumvit, aka: [Asok, Thonglor, Phrom Phong], at: [13.7320, 100.5680], stay: true,
      about: "A very long road whose numbered side streets hold hotels, spas and bars." }
  - { name: Thonburi, at: [13.7410, 100.4905], about: "The west bank around Wat Arun, which was the capital for 15 years before Bangkok." }
  - { name: Bangkok Noi, at: [13.7580, 100.4850], about: "The hospital district at the mouth of the largest west-bank canal." }
  - { name: Khlong San, at: [13.7275, 100.5090], about: "Former wharves and warehouses facing the river hotels." }
  - { name: Phasi Charoen, at: [13.7260, 100.4670], about: "Wooden canal houses and temples near the western end of the MRT loop." }
  - { name: Dusit, at: [13.7660, 100.5130], about: "Broad avenues of ministries and palaces laid out by Rama V." }
  - { name: Ratchathewi, aka: [Pratunam, Victory Monument], at: [13.7570, 100.5380], about: "Garment markets and noodle shops north of the Saen Saep canal." }
  - { name: Chatuchak, aka: [Mo Chit], at: [13.8200, 100.5560], about: "Markets, parks and the main railway terminal in the northern suburbs." }
  - { name: Taling Chan, at: [13.7690, 100.4360], about: "Market gardens and narrow waterways on the western edge." }
  - { name: Bang Krachao, at: [13.6930, 100.5650], about: "Palms and orchards inside a loop of the river, a short boat ride from Khlong Toei pier." }
  - { name: Samrong, at: [13.6350, 100.5910], about: "An industrial suburb far down the Sukhumvit Skytrain line." }
  - { name: Bang Pu, at: [13.5390, 100.6230], about: "Flat coastal land in Samut Prakan, beyond the last Skytrain stop." }
hubs:
  - { name: Suvarnabhumi Airport, is: airport, code: BKK, at: [13.6926, 100.7510], by: train, minutes: 65,
      how: "Take the Airport Rail Link to Makkasan for the MRT or to Phaya Thai for the Skytrain." }
  - { name: Don Mueang Airport, is: airport, code: DMK, at: [13.9170, 100.6020], by: train, minutes: 65,
      how: "Ride the SRT red line to Krung Thep Aphiwat and change to the MRT at Bang Sue." }
  - { name: Krung Thep Aphiwat Central Terminal, aka: [Bang Sue Grand Station], is: station, at: [13.8040, 100.5420], by: metro, minutes: 45,
      how: "Long-distance trains end here, a long corridor from Bang Sue on the MRT blue line." }
dishes:
  - { name: pad kra pao, for: meal, about: "Minced pork or chicken fried with holy basil and chilli, on rice with a crisp egg." }
  - { name: boat noodles, for: meal, about: "Very small bowls of dark beef or pork broth thickened with blood, ordered several at a time." }
  - { name: tom yum kung, for: meal, about: "Hot and sour prawn soup with lemongrass, galangal and lime leaf." }
  - { name: pad thai, for: meal, about: "Rice noodles tossed with tamarind, egg, dried shrimp and peanuts." }
  - { name: som tam, for: meal, about: "Green papaya pounded with lime, fish sauce and as many chillies as you ask for." }
  - { name: mango sticky rice, for: snack, diets: [vegetarian, vegan, gluten-free], about: "Ripe mango with salted coconut cream, at its best from March to May." }
  - { name: Thai iced tea, for: drink, diets: [vegetarian], about: "Strong orange tea poured over ice with condensed milk." }
sights:
  - { name: Grand Palace, aka: [Wat Phra Kaew, Temple of the Emerald Buddha], is: palace, area: Rattanakosin, at: [13.7522, 100.4913], fame: 5, minutes: 150, tags: [history, architecture, religion], setting: outdoor, price: 2, hours: "08:30-15:30", best: morning, effort: moderate,
      why: "Throne halls and the Emerald Buddha", about: "The walled seat of the Chakri kings, whose chapel is ringed by murals of the Ramakien.", tip: "Shorts and bare shoulders are refused. Ignore strangers outside who say that it is closed." }
  - { name: Wat Pho, aka: [Temple of the Reclining Buddha, Wat Phra Chetuphon], is: temple, area: Rattanakosin, at: [13.7465, 100.4927], fame: 5, minutes: 75, tags: [religion, history, art], setting: mixed, price: 1, hours: "08:00-18:30",
      why: "A gilded Buddha 46 metres long", about: "A monastery of tiled stupas and stone Chinese guardians, and the home of Thai massage.", tip: "The massage pavilions on the east side take walk-ins; put your name down on arrival." }
  - { name: Wat Arun, aka: [Temple of Dawn], is: temple, area: Thonburi, at: [13.7437, 100.4889], fame: 5, minutes: 60, tags: [architecture, religion, views], setting: outdoor, price: 1, hours: "08:00-18:00", effort: moderate,
      why: "A river spire clad in porcelain", about: "A Khmer-style tower decorated with broken Chinese crockery, with steep steps to its lower terrace.", tip: "A ferry crosses from Tha Tien, behind Wat Pho." }
  - { name: Chatuchak Weekend Market, aka: [JJ Market, Jatujak], is: market, area: Chatuchak, at: [13.7999, 100.5505], fame: 5, minutes: 180, tags: [shopping, food, local-life], setting: mixed, price: 0, hours: "Sa,Su 09:00-18:00", best: morning, effort: moderate,
      why: "Thousands of stalls under tin roofs", about: "Numbered sections of clothes, ceramics, antiques and snacks that grow stifling by noon.", tip: "Kamphaeng Phet MRT has an exit inside the market." }
  - { name: Yaowarat Road, aka: [Chinatown street food], is: quarter, area: Chinatown, at: [13.7404, 100.5094], fame: 4, minutes: 90, tags: [food, local-life, nightlife], setting: outdoor, price: 0, hours: "17:30-24:00", best: evening,
      why: "Woks and neon along the kerb", about: "Chinatown's main street fills each night with carts selling peppery noodles, seafood and toasted buns.", tip: "Many stalls take Monday off." }
  - { name: Jim Thompson House, is: museum, area: Siam, at: [13.7492, 100.5283], fame: 4, minutes: 75, tags: [art, architecture, history], setting: mixed, price: 1, hours: "10:00-17:00",
      why: "Teak home of a vanished silk trader", about: "Six old houses joined beside a canal and filled with Asian art by an American who disappeared in 1967." }
  - { name: Thonburi canals by longtail, aka: [Khlong tour], is: boat, area: Rattanakosin, at: [13.7525, 100.4885], fame: 4, minutes: 90, tags: [local-life, views], setting: outdoor, price: 3, hours: "08:30-16:30", kids: great, daylight: true,
      why: "Stilt houses seen from the water", about: "Hired boats leave Tha Chang for back canals of temples, verandas and monitor lizards.", tip: "Settle the route, the time and the price for the whole boat first." }
  - { name: Golden Mount, aka: [Wat Saket, Phu Khao Thong], is: temple, area: Banglamphu, at: [13.7538, 100.5066], fame: 4, minutes: 50, tags: [views, religion], setting: outdoor, price: 1, hours: "07:00-19:00", best: sunset, effort: moderate,
      why: "344 steps to an old-town panorama", about: "A man-made hill with a gold stupa, climbed on a shallow stair lined with bells and gongs." }
  - { name: Chao Phraya Express Boat, aka: [Sathorn Pier], is: boat, area: Riverside, at: [13.7186, 100.5128], fame: 4, minutes: 75, tags: [views, local-life], setting: mixed, price: 1, hours: "09:00-17:30", kids: great,
      why: "The river for a bus fare", about: "Commuter and tourist boats run upstream from Sathorn pier past rice barges, churches and temple spires." }
  - { name: Mahanakhon SkyWalk, aka: [King Power Mahanakhon], is: viewpoint, area: Silom, at: [13.7234, 100.5283], fame: 4, minutes: 75, tags: [views, architecture], setting: mixed, price: 3, hours: "10:00-19:00", best: sunset, kids: great, book: advised,
      why: "A glass floor 310 metres up", about: "The open roof of a tower that looks as though a spiral of blocks has been pulled out of it." }
  - { name: Lumphini Park, aka: [Lumpini Park], is: park, area: Silom, at: [13.7306, 100.5400], fame: 4, minutes: 60, tags: [nature, animals, local-life], setting: outdoor, price: 0, hours: "05:00-21:00", best: morning, kids: great,
      why: "Tai chi and two-metre lizards", about: "Lawns and boating lakes where water monitors bask beside the joggers." }
  - { name: Wat Traimit, aka: [Temple of the Golden Buddha, Golden Buddha], is: temple, area: Chinatown, at: [13.7377, 100.5137], fame: 4, minutes: 40, tags: [religion, history], setting: indoor, price: 1, hours: "08:00-17:00",
      why: "Five and a half tonnes of gold", about: "Its seated Buddha passed for plaster until removal men dropped it in 1955." }
  - { name: Rajadamnern Stadium, aka: [Muay Thai], is: show, area: Dusit, at: [13.7611, 100.5088], fame: 4, minutes: 120, tags: [sport, nightlife], setting: indoor, price: 3, hours: "19:00-22:00", best: evening, book: advised,
      why: "Thai boxing at its oldest arena", about: "Bouts have been fought here to live pipes and drums since 1945.", tip: "The first bell varies with the night's promoter, so check your ticket." }
  - { name: Pak Khlong Talat, aka: [Flower Market], is: market, area: Rattanakosin, at: [13.7418, 100.4963], fame: 3, minutes: 40, tags: [local-life, shopping], setting: mixed, price: 0, hours: "24/7", best: morning,
      why: "Marigolds and jasmine by the sack", about: "The wholesale flower halls, where temple garlands are threaded round the clock." }
  - { name: Khao San Road, aka: [Khaosan Road], is: nightlife, area: Banglamphu, at: [13.7589, 100.4973], fame: 3, minutes: 75, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "17:00-02:00", best: evening, kids: no,
      why: "The backpacker strip at full volume", about: "Four hundred metres of competing sound systems, foot massages and fried insects.", tip: "Soi Rambuttri, close by, is quiet enough for talking." }
  - { name: Iconsiam, is: shop, area: Khlong San, at: [13.7266, 100.5103], fame: 3, minutes: 90, tags: [shopping, food, views], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "A mall with a mock floating market", about: "Regional food stalls fill the ground floor, and free upper terraces look along the river." }
  - { name: Bangkok National Museum, is: museum, area: Rattanakosin, at: [13.7576, 100.4923], fame: 3, minutes: 120, tags: [history, art], setting: indoor, price: 1, hours: "We-Su 09:00-16:00", kids: dull,
      why: "Royal funeral chariots and bronzes", about: "Thai sculpture and court crafts of every period in the former palace of the viceroy." }
  - { name: Talat Noi, aka: [Talad Noi], is: quarter, area: Chinatown, at: [13.7337, 100.5132], fame: 3, minutes: 75, tags: [local-life, art, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Shrines among heaps of engine parts", about: "Riverside alleys of scrap dealers, murals and cafés in old Hokkien houses." }
  - { name: Wat Benchamabophit, aka: [Marble Temple], is: temple, area: Dusit, at: [13.7666, 100.5141], fame: 3, minutes: 45, tags: [architecture, religion], setting: mixed, price: 1, hours: "08:30-17:00", best: morning,
      why: "Carrara marble under orange tiles", about: "Begun in 1899, with a cloister of 52 Buddhas in styles from across Asia." }
  - { name: Wat Suthat and the Giant Swing, aka: [Wat Suthat, Giant Swing, Sao Chingcha], is: temple, area: Banglamphu, at: [13.7515, 100.5011], fame: 3, minutes: 45, tags: [religion, art], setting: mixed, price: 1, hours: "08:30-20:00",
      why: "Floor-to-roof murals, few visitors", about: "A tall hall built for a Sukhothai bronze, facing the red teak frame of a discontinued Brahmin rite." }
  - { name: Wat Paknam, aka: [Wat Paknam Bhasicharoen, Big Buddha], is: temple, area: Phasi Charoen, at: [13.7218, 100.4703], fame: 3, minutes: 60, tags: [religion, art], setting: mixed, price: 0, hours: "08:00-18:00",
      why: "A 69-metre Buddha above the canals", about: "Beside the colossus stands a white stupa whose top floor holds a green glass pagoda under a painted cosmos." }
  - { name: Erawan Shrine, aka: [Thao Maha Phrom], is: temple, area: Siam, at: [13.7443, 100.5404], fame: 3, minutes: 20, tags: [religion, local-life], setting: outdoor, price: 0, hours: "06:00-22:00",
      why: "Dancers hired for answered prayers", about: "A four-faced Brahma on a street corner beneath two Skytrain lines." }
  - { name: Asiatique, aka: [Asiatique The Riverfront], is: market, area: Riverside, at: [13.7045, 100.5031], fame: 3, minutes: 90, tags: [shopping, food, views], setting: mixed, price: 0, hours: "16:00-23:00", best: evening, kids: great,
      why: "A big wheel on the old teak docks", about: "The East Asiatic Company's warehouses, now shops and fairground rides.", tip: "A shuttle boat runs from Sathorn pier from late afternoon." }
  - { name: Benjakitti Forest Park, aka: [Benjakitti Park, Benchakitti Park], is: park, area: Sukhumvit, at: [13.7295, 100.5570], fame: 3, minutes: 70, tags: [nature, views], setting: outdoor, price: 0, hours: "05:00-21:00", best: sunset,
      why: "Raised walks over a city wetland", about: "Lotus ponds and reed islands on the site of the state tobacco works, with little shade at midday." }
  - { name: Bangkok Art and Culture Centre, aka: [BACC], is: gallery, area: Siam, at: [13.7467, 100.5302], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-20:00",
      why: "New Thai art up a white spiral", about: "Changing exhibitions on the top floors, above small craft shops and coffee bars." }
  - { name: Museum Siam, aka: [Museum of Siam], is: museum, area: Rattanakosin, at: [13.7442, 100.4941], fame: 3, minutes: 80, tags: [history, local-life], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "A playful look at being Thai", about: "Drawers, games and costumes fill the old Ministry of Commerce." }
  - { name: Sky Bar at Lebua, aka: [State Tower], is: nightlife, area: Riverside, at: [13.7215, 100.5169], fame: 3, minutes: 60, tags: [views, nightlife], setting: outdoor, price: 3, hours: "17:00-24:00", best: evening, kids: no,
      why: "Cocktails beside a golden dome", about: "A standing bar that juts from the top of State Tower over a bend in the river.", tip: "No flip-flops or sportswear, and read the prices before ordering." }
  - { name: Ancient City, aka: [Muang Boran, Ancient Siam], is: museum, area: Bang Pu, at: [13.5394, 100.6230], fame: 3, minutes: 210, tags: [architecture, history], setting: outdoor, price: 2, hours: "09:00-18:00", kids: great, daylight: true,
      why: "Thailand's monuments by bicycle", about: "More than a hundred copied or rescued buildings in a park shaped like the country." }
  - { name: MOCA Bangkok, aka: [Museum of Contemporary Art], is: gallery, area: Chatuchak, at: [13.8523, 100.5630], fame: 3, minutes: 110, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Buddhist surrealism on five floors", about: "A telecoms magnate's collection, strong on Thawan Duchanee and huge visions of heaven and hell." }
  - { name: Loha Prasat, aka: [Wat Ratchanatdaram, Metal Castle], is: temple, area: Banglamphu, at: [13.7549, 100.5042], fame: 3, minutes: 35, tags: [architecture, religion], setting: mixed, price: 1, hours: "09:00-17:00", effort: moderate,
      why: "37 spires over a maze of passages", about: "A stepped meditation tower on a Sri Lankan model, with a spiral stair up its core." }
  - { name: Sea Life Bangkok Ocean World, aka: [Siam Ocean World], is: aquarium, area: Siam, at: [13.7460, 100.5352], fame: 3, minutes: 105, tags: [animals], setting: indoor, price: 3, hours: "10:00-20:00", kids: great,
      why: "Sharks below a shopping centre", about: "A large aquarium with a tunnel and penguins in the basement of Siam Paragon." }
  - { name: Or Tor Kor Market, is: market, area: Chatuchak, at: [13.7971, 100.5474], fame: 3, minutes: 50, tags: [food, shopping], setting: indoor, price: 0, hours: "08:00-17:00", best: morning,
      why: "Prize mangoes and durian", about: "A clean, bright farmers' market with trays of ready curries and a food court at one end." }
  - { name: Erawan Museum, is: museum, area: Samrong, at: [13.6285, 100.5890], fame: 3, minutes: 70, tags: [art, architecture, religion], setting: mixed, price: 2, hours: "09:00-18:00", kids: great, effort: moderate,
      why: "Climb inside a three-headed elephant", about: "A copper giant on a pink pavilion, with a stained-glass ceiling below and a shrine in its belly." }
  - { name: MBK Center, aka: [Mahboonkrong], is: shop, area: Siam, at: [13.7446, 100.5299], fame: 3, minutes: 70, tags: [shopping, food], setting: indoor, price: 0, hours: "10:00-21:00",
      why: "A bazaar with air conditioning", about: "Eight floors of phone menders, luggage, T-shirts and souvenirs where haggling still works." }
  - { name: Bang Krachao by bicycle, aka: [Sri Nakhon Khuean Khan Park, Green Lung], is: nature, area: Bang Krachao, at: [13.6967, 100.5642], fame: 3, minutes: 150, tags: [nature, adventure], setting: outdoor, price: 1, hours: "08:00-18:00", best: morning, effort: moderate,
      why: "Pedal through palm groves", about: "Lanes and raised paths lead from the pier's bicycle hire to a lake park with a bird tower.", tip: "Some concrete paths are narrow and unfenced, so keep children to the park." }
  - { name: Khlong Lat Mayom Floating Market, is: market, area: Taling Chan, at: [13.7615, 100.4153], fame: 3, minutes: 110, tags: [food, local-life], setting: mixed, price: 0, hours: "Sa,Su 08:30-16:00", best: morning, kids: great,
      why: "Weekend grazing beside a canal", about: "Bangkok families come for salt-baked fish and short boat trips past lotus farms." }
  - { name: Song Wat Road, is: quarter, area: Chinatown, at: [13.7380, 100.5075], fame: 3, minutes: 50, tags: [architecture, food, art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Spice warehouses turned galleries", about: "A street of stuccoed trading houses where rice merchants work next to coffee roasters." }
  - { name: Wat Mangkon Kamalawat, aka: [Wat Leng Noei Yi], is: temple, area: Chinatown, at: [13.7434, 100.5095], fame: 2, minutes: 30, tags: [religion, local-life], setting: mixed, price: 0, hours: "08:00-16:00",
      why: "Chinatown's busiest altars", about: "Courtyards of red lanterns and dragon roofs, founded in 1871." }
  - { name: Royal Barges Museum, aka: [National Museum of Royal Barges], is: museum, area: Bangkok Noi, at: [13.7620, 100.4847], fame: 2, minutes: 40, tags: [history, art], setting: indoor, price: 1, hours: "09:00-16:30; Dec 31-Jan 1,Apr 13-Apr 15 off",
      why: "The king's swan-prowed boat", about: "A canal-side shed holding eight gilded craft used in rare river processions.", tip: "On foot the way in is a winding signed alley from Arun Amarin Road." }
  - { name: Kudi Chin, aka: [Kudeejeen, Santa Cruz Church], is: quarter, area: Thonburi, at: [13.7391, 100.4937], fame: 2, minutes: 60, tags: [history, local-life, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A Portuguese parish on the river", about: "Catholic families settled these alleys after Ayutthaya fell, and still bake small sponge cakes." }
  - { name: Wat Kalayanamit, aka: [Wat Kalayanamitr], is: temple, area: Thonburi, at: [13.7400, 100.4913], fame: 2, minutes: 30, tags: [religion], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "A Buddha that fills its hall", about: "Thai-Chinese worshippers pray to the 15-metre image for safe journeys and good friends." }
  - { name: Wat Prayun, aka: [Wat Prayurawongsawat, Turtle Mountain], is: temple, area: Thonburi, at: [13.7372, 100.4957], fame: 2, minutes: 35, tags: [religion, animals], setting: outdoor, price: 0, hours: "08:00-17:00", kids: great,
      why: "Feed turtles below a white stupa", about: "A rockery shaped like melted candle wax stands in a pond next to a hollow chedi that you can crawl into." }
  - { name: Wat Ratchabophit, is: temple, area: Rattanakosin, at: [13.7491, 100.4973], fame: 2, minutes: 30, tags: [architecture, religion], setting: mixed, price: 0, hours: "09:00-17:00",
      why: "A round cloister in painted tiles", about: "Rama V's temple is Thai outside and gilded Gothic within, with European soldiers carved on its gates." }
  - { name: Suan Pakkad Palace, is: museum, area: Ratchathewi, at: [13.7568, 100.5371], fame: 2, minutes: 60, tags: [art, history], setting: mixed, price: 1, hours: "09:00-16:00", kids: dull,
      why: "A black and gold lacquer pavilion", about: "A princely couple's garden of timber houses, showing Ban Chiang pots and dance masks." }
  - { name: "The Artist's House", aka: [Baan Silapin, Khlong Bang Luang], is: gallery, area: Phasi Charoen, at: [13.7313, 100.4631], fame: 2, minutes: 60, tags: [art, local-life], setting: mixed, price: 0, hours: "10:00-17:00", kids: great,
      why: "Crafts on a canal boardwalk", about: "A wooden house built around an old stupa, with painting tables and fish to feed." }
  - { name: Sampeng Lane, aka: [Sampheng, Soi Wanit 1], is: market, area: Chinatown, at: [13.7428, 100.5045], fame: 2, minutes: 45, tags: [shopping, local-life], setting: mixed, price: 0, hours: "09:00-16:30",
      why: "Wholesale trinkets in a tight alley", about: "Chinatown's first street sells beads, fabric and toys by the dozen while scooters push through." }
  - { name: Wang Lang Market, is: market, area: Bangkok Noi, at: [13.7556, 100.4858], fame: 2, minutes: 50, tags: [food, local-life, shopping], setting: mixed, price: 0, hours: "09:00-16:00",
      why: "Where nurses and students snack", about: "Lanes of fried pork, sweets and second-hand clothes run back from the hospital pier." }
  - { name: Siriraj Medical Museum, is: museum, area: Bangkok Noi, at: [13.7585, 100.4850], fame: 2, minutes: 70, tags: [science], setting: indoor, price: 1, hours: "We-Mo 10:00-16:30", kids: no,
      why: "Forensic displays for strong nerves", about: "Teaching collections of preserved human remains and parasites at the country's oldest hospital." }
  - { name: Khlong Toei Market, is: market, area: Sukhumvit, at: [13.7190, 100.5595], fame: 2, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "06:00-14:00", best: morning, kids: dull,
      why: "Where the street cooks buy", about: "The largest fresh market in town, with live poultry, frogs and hills of herbs.", tip: "The floor is wet, so wear closed shoes." }
  - { name: Saxophone Pub, is: nightlife, area: Ratchathewi, at: [13.7637, 100.5381], fame: 2, minutes: 100, tags: [music, nightlife], setting: indoor, price: 1, hours: "18:00-01:00", best: evening, kids: no,
      why: "Jazz and blues nightly since 1987", about: "Thai house bands play at arm's length in a brick and timber room by Victory Monument." }
  - { name: Soi Nana bars in Chinatown, is: nightlife, area: Chinatown, at: [13.7399, 100.5141], fame: 2, minutes: 90, tags: [nightlife, music], setting: indoor, price: 2, hours: "19:00-24:00", best: evening, kids: no,
      why: "Gin and folk music in shophouses", about: "A short lane of small bars, unrelated to the red-light street of the same name on Sukhumvit." }
  - { name: Calypso Cabaret, is: show, area: Riverside, at: [13.7040, 100.5040], fame: 2, minutes: 75, tags: [music, nightlife], setting: indoor, price: 3, hours: "19:20-20:45,20:50-22:15", best: evening, book: advised,
      why: "Feathers, sequins and lip-synching", about: "A long-running revue by transgender performers in a theatre at Asiatique." }
  - { name: Sri Maha Mariamman Temple, aka: [Wat Khaek], is: temple, area: Silom, at: [13.7243, 100.5229], fame: 2, minutes: 20, tags: [religion, architecture], setting: mixed, price: 0, hours: "06:00-20:00",
      why: "A Tamil gate tower on Silom Road", about: "A 19th-century Hindu temple crowded with Thai devotees, where photography is forbidden inside." }
  - { name: Red Cross Snake Farm, aka: [Queen Saovabha Memorial Institute], is: zoo, area: Silom, at: [13.7322, 100.5327], fame: 2, minutes: 80, tags: [animals, science], setting: mixed, price: 1, hours: "Mo-Fr 09:30-15:30; Sa,Su 09:30-13:00", kids: great,
      why: "King cobras kept for antivenom", about: "A research institute that has bred and milked venomous snakes since 1923.", tip: "Handling displays are usually in the early afternoon on weekdays and at 11 at weekends." }
  - { name: Phra Sumen Fort, aka: [Santichaiprakan Park], is: park, area: Banglamphu, at: [13.7640, 100.4957], fame: 2, minutes: 30, tags: [history, views, local-life], setting: outdoor, price: 0, hours: "05:00-21:00", best: sunset,
      why: "River breeze by a white bastion", about: "One of two surviving city forts, on a lawn that looks towards the Rama VIII Bridge." }
  - { name: Wat Bowonniwet, aka: [Wat Bowonniwet Vihara], is: temple, area: Banglamphu, at: [13.7604, 100.4999], fame: 2, minutes: 30, tags: [religion, history], setting: mixed, price: 0, hours: "08:30-17:00", kids: dull,
      why: "Where kings serve as monks", about: "Mongkut was abbot here before his reign, and the murals borrow Western ships and perspective." }
  - { name: Amulet Market, aka: [Tha Phra Chan], is: market, area: Rattanakosin, at: [13.7555, 100.4893], fame: 2, minutes: 30, tags: [religion, shopping, local-life], setting: mixed, price: 0, hours: "09:00-16:30",
      why: "Lucky charms under the eyeglass", about: "Collectors inspect tiny clay Buddhas in covered lanes between Maharat Road and the river." }
  - { name: Rattanakosin Exhibition Hall, is: museum, area: Banglamphu, at: [13.7559, 100.5037], fame: 2, minutes: 120, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "The old city told in models and film", about: "Escorted circuits explain court ceremony, dance and street trades, with an English audio guide." }
  - { name: Baiyoke Tower II, aka: [Baiyoke Sky], is: viewpoint, area: Ratchathewi, at: [13.7546, 100.5404], fame: 2, minutes: 60, tags: [views], setting: mixed, price: 2, hours: "10:00-22:00", best: sunset,
      why: "A revolving deck on floor 84", about: "Once the tallest building in Thailand, now worn, with a good view of the looping expressways." }
  - { name: Pratunam Market, is: market, area: Ratchathewi, at: [13.7514, 100.5408], fame: 2, minutes: 60, tags: [shopping], setting: mixed, price: 0, hours: "08:00-16:00",
      why: "Clothes at three-for-less prices", about: "A warren of garment stalls that supplies traders from Africa and South Asia." }
  - { name: Terminal 21, is: shop, area: Sukhumvit, at: [13.7378, 100.5604], fame: 2, minutes: 60, tags: [shopping, food], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "A different city on each floor", about: "An airport-themed mall of small Thai labels, topped by a very cheap food court." }
  - { name: "Children's Discovery Museum", is: museum, area: Chatuchak, at: [13.8034, 100.5508], fame: 1, minutes: 100, tags: [science], setting: mixed, price: 0, hours: "Tu-Su 10:00-16:00", kids: great,
      why: "A dinosaur dig and water jets", about: "Free play halls for young children next to the weekend market.", tip: "Adults need a passport to sign in." }
  - { name: Wat Intharawihan, aka: [Standing Buddha], is: temple, area: Banglamphu, at: [13.7667, 100.5028], fame: 1, minutes: 25, tags: [religion], setting: outdoor, price: 1, hours: "08:30-17:00",
      why: "A standing Buddha 32 metres tall", about: "Garlands are laid on the toes of a gold-mosaic figure that took 60 years to finish." }
  - { name: Phahurat, aka: [Little India], is: quarter, area: Chinatown, at: [13.7445, 100.5005], fame: 1, minutes: 40, tags: [shopping, local-life], setting: mixed, price: 0, hours: "09:00-17:30",
      why: "Sari silk and samosas", about: "The cloth dealers' quarter, gathered around a gold-domed Sikh temple." }
eateries:
  - { name: Thipsamai, area: Banglamphu, at: [13.7528, 100.5048], cuisine: [thai, noodles], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Mo 10:00-23:00", kids: great, why: "Charcoal pad thai wrapped in egg" }
  - { name: Krua Apsorn on Dinso Road, area: Banglamphu, at: [13.7553, 100.5016], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 10:30-19:30", why: "A crab omelette as thick as a cake" }
  - { name: Raan Jay Fai, area: Banglamphu, at: [13.7526, 100.5047], cuisine: [thai, seafood], price: 4, serves: [lunch], hours: "We-Sa 09:00-19:00", kids: dull,
      why: "The cook in goggles, one wok at a time", tip: "The wait can run to hours; bring cash." }
  - { name: Roti Mataba, area: Banglamphu, at: [13.7636, 100.4955], cuisine: [thai-muslim], price: 1, serves: [lunch, dinner], diets: [halal], hours: "Tu-Su 10:00-21:00", why: "Stuffed roti opposite the fort" }
  - { name: On Lok Yun, area: Rattanakosin, at: [13.7469, 100.5006], cuisine: [cafe], price: 1, serves: [breakfast], hours: "06:00-14:00", why: "Eggs and custard toast since 1933" }
  - { name: Supanniga Eating Room Tha Tien, area: Rattanakosin, at: [13.7442, 100.4919], cuisine: [thai], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", book: advised, why: "Trat family recipes facing Wat Arun" }
  - { name: The Deck by Arun Residence, area: Rattanakosin, at: [13.7449, 100.4912], cuisine: [thai], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", book: advised, why: "Curries on a terrace over the river" }
  - { name: T&K Seafood, area: Chinatown, at: [13.7401, 100.5106], cuisine: [seafood, thai], price: 2, serves: [dinner], hours: "16:30-24:00", why: "Grilled prawns at pavement tables" }
  - { name: Nai Ek Roll Noodle, area: Chinatown, at: [13.7402, 100.5100], cuisine: [teochew, noodles], price: 1, serves: [lunch, dinner], hours: "08:00-24:00", why: "Crisp pork in white-pepper broth" }
  - { name: Hua Seng Hong, area: Chinatown, at: [13.7411, 100.5087], cuisine: [chinese, dim-sum], price: 2, serves: [lunch, dinner], hours: "09:00-23:00", why: "Roast duck and dim sum in the cool" }
  - { name: Royal India, area: Chinatown, at: [13.7434, 100.5015], cuisine: [indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-21:30", why: "Punjabi thalis down an alley" }
  - { name: Prachak, area: Riverside, at: [13.7209, 100.5162], cuisine: [cantonese], price: 1, serves: [lunch, dinner], hours: "08:30-20:00", why: "Duck on rice since 1909" }
  - { name: Somtum Der, area: Silom, at: [13.7275, 100.5361], cuisine: [isan, thai], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Fierce north-eastern papaya salads" }
  - { name: Somboon Seafood Surawong, area: Silom, at: [13.7280, 100.5268], cuisine: [seafood, thai], price: 3, serves: [lunch, dinner], hours: "11:00-21:30", why: "Crab fried with curry powder and egg" }
  - { name: Blue Elephant, area: Silom, at: [13.7188, 100.5214], cuisine: [thai], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-14:30,17:30-22:00", book: advised, why: "Court cooking in a 1903 mansion" }
  - { name: Polo Fried Chicken, area: Silom, at: [13.7317, 100.5462], cuisine: [isan, thai], price: 1, serves: [lunch, dinner], hours: "09:00-20:30", kids: great, why: "Chicken buried in fried garlic" }
  - { name: Som Tam Nua, area: Siam, at: [13.7446, 100.5342], cuisine: [isan, thai], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", why: "Wings and sticky rice in Siam Square" }
  - { name: Go-Ang Pratunam Chicken Rice, area: Ratchathewi, at: [13.7496, 100.5421], cuisine: [hainanese], price: 1, serves: [breakfast, lunch, dinner], hours: "06:00-14:00,15:00-21:30", why: "Poached chicken from the pink shirts" }
  - { name: Rung Rueang Pork Noodle, area: Sukhumvit, at: [13.7284, 100.5706], cuisine: [thai, noodles], price: 1, serves: [breakfast, lunch], hours: "08:00-16:30", why: "Tom yum noodles on Soi 26" }
  - { name: Cabbages & Condoms, area: Sukhumvit, at: [13.7361, 100.5578], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", why: "A garden that funds family planning" }
  - { name: Wattana Panich, area: Sukhumvit, at: [13.7342, 100.5876], cuisine: [thai, noodles], price: 1, serves: [lunch], hours: "09:30-19:00", why: "Beef stock kept going for decades" }
dayTrips:
  - { name: Ayutthaya, at: [14.3560, 100.5640], by: train, minutes: 110, around: taxi,
      how: "Trains leave Krung Thep Aphiwat through the morning; hire a tuk-tuk by the hour at the other end.", about: "The brick remains of the Siamese capital that the Burmese burned in 1767.",
      sights: [
        { name: Wat Mahathat, is: ruins, at: [14.3570, 100.5675], fame: 5, minutes: 55, tags: [history, religion], setting: outdoor, price: 1, hours: "08:00-17:30",
          why: "A Buddha head held in fig roots", about: "The collapsed central monastery of the old city, lined with headless statues." },
        { name: Wat Phra Si Sanphet, is: ruins, at: [14.3558, 100.5584], fame: 4, minutes: 50, tags: [history, architecture], setting: outdoor, price: 1, hours: "08:00-17:30",
          why: "Three stupas for three kings", about: "The palace chapel on which Bangkok's Emerald Buddha temple was modelled." },
        { name: Wat Chaiwatthanaram, is: ruins, at: [14.3430, 100.5418], fame: 4, minutes: 55, tags: [history, architecture], setting: outdoor, price: 1, hours: "08:00-17:30", best: afternoon,
          why: "Khmer-style towers on the riverbank", about: "A symmetrical temple of 1630, where Thai visitors pose in hired period dress." },
        { name: Wat Yai Chai Mongkhon, is: temple, at: [14.3455, 100.5925], fame: 3, minutes: 40, tags: [religion, views], setting: outdoor, price: 1, hours: "08:00-17:00", effort: moderate,
          why: "A great chedi that you can climb", about: "A working monastery with long rows of seated Buddhas and one reclining in the open." } ],
      eateries: [ { name: Baan Mai Rim Nam, at: [14.3464, 100.5700], cuisine: [thai, seafood], price: 2, serves: [lunch], hours: "10:30-21:00", why: "Giant river prawns on U Thong Road" } ] }
  - { name: Damnoen Saduak and Maeklong, at: [13.4700, 99.9700], by: car, minutes: 100, around: car,
      how: "Hire a driver or join a minibus tour, and leave by seven to beat the coaches.", about: "Canal and railway markets among the coconut groves south-west of the city.",
      sights: [
        { name: Damnoen Saduak Floating Market, is: market, at: [13.5193, 99.9594], fame: 4, minutes: 100, tags: [food, shopping], setting: outdoor, price: 2, hours: "07:00-14:00", best: morning, kids: great,
          why: "Noodles and fruit sold from sampans", about: "The best-known floating market runs daily and almost wholly for visitors.", tip: "Private piers on the approach road overcharge heavily; insist on the market itself." },
        { name: Maeklong Railway Market, aka: [Talat Rom Hup], is: market, at: [13.4075, 99.9990], fame: 4, minutes: 60, tags: [local-life, food], setting: outdoor, price: 0, hours: "08:00-16:00", kids: great,
          why: "Stalls fold away for the train", about: "Fishmongers trade on a working track and pull in their awnings as the carriages pass.", tip: "Trains pass at about 8.30, 9, 11.10, 11.30, 2.30 and 3.30." },
        { name: Amphawa Floating Market, is: market, at: [13.4256, 99.9553], fame: 3, minutes: 90, tags: [food, local-life], setting: outdoor, price: 0, hours: "Fr-Su 12:00-20:00", best: afternoon,
          why: "Squid grilled on moored boats", about: "Weekenders eat on the canal steps between rows of wooden shophouses." } ] }
  - { name: Kanchanaburi, at: [14.0330, 99.5220], by: car, minutes: 150, around: taxi,
      how: "A driver or tour is quickest; the morning train from Thonburi station takes about three hours.", about: "The river town where prisoners of war and Asian labourers built Japan's railway to Burma.",
      sights: [
        { name: Bridge over the River Kwai, is: landmark, at: [14.0410, 99.5038], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Walk the wartime steel spans", about: "Finished in 1943 and bombed in 1945, it still carries a few slow trains a day." },
        { name: Thailand-Burma Railway Centre, aka: [Death Railway Museum], is: museum, at: [14.0323, 99.5248], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "09:00-16:00", kids: dull,
          why: "How the Death Railway was built", about: "A careful account of the line and of the roughly 100,000 people who died making it." },
        { name: Kanchanaburi War Cemetery, is: landmark, at: [14.0316, 99.5256], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "08:00-17:00", kids: dull,
          why: "Nearly 7,000 Allied graves", about: "Rows of bronze plaques for British, Australian and Dutch prisoners." } ],
      eateries: [ { name: Keeree Tara, at: [14.0428, 99.5030], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "River fish within sight of the bridge" } ] }
