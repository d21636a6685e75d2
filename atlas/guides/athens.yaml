name: Athens
aka: [Athina, Αθήνα, Athènes, Atenas, Athen]
depth: full
country: GR
region: europe
timeZone: Europe/Athens
at: [37.9750, 23.7300]
categories: [city]
tagline: Marble ruins in a loud, late city
expect: >-
  The ancient sites lie along one pedestrian route around the Acropolis, in the middle of a sprawl of concrete flats,
  graffiti and very good cheap food. People dine late and outdoors for most of the year.
  In July and August see ruins at eight, as heatwaves can shut them at midday. Worn marble is slippery and pavements are broken.
  Sites and museums also close on Orthodox Easter Sunday, and strikes sometimes stop the transport.
highlights:
  - The Parthenon at opening time
  - Gold from Mycenae in the national museum
  - A film under the stars with the Acropolis lit behind
  - Sunset from Philopappos Hill
  - A ferry to an island for lunch
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [14, 15, 17, 21, 27, 32, 34, 34, 30, 24, 19, 15]
  lowC: [7, 7, 9, 12, 17, 21, 24, 24, 20, 16, 12, 9]
  rainDays: [7, 6, 6, 4, 3, 1, 1, 1, 2, 4, 7, 8]
transport:
  mode: metro
  kmh: 24
  accessMinutes: 13
  advice: >-
    Walk between the ancient sites and take the metro for the rest; the tram runs to the coast.
    Tap a bank card at the gates or on board, with a separate fare for the airport.
    Pickpockets work the airport and Piraeus trains. Yellow taxis are cheap and best ordered by app.
  links:
    - [Acropolis, Plaka, walk, 12]
    - [Acropolis, Monastiraki, walk, 15]
    - [Faliro, Syntagma, bus, 35]
    - [Faliro, Plaka, bus, 35]
    - [Faliro, Acropolis, bus, 30]
    - [Faliro, Monastiraki, bus, 40]
    - [Vouliagmeni, Syntagma, taxi, 45]
    - [Vouliagmeni, Plaka, taxi, 45]
    - [Vouliagmeni, Acropolis, taxi, 45]
    - [Vouliagmeni, Monastiraki, taxi, 50]
    - [Vouliagmeni, Thissio, taxi, 50]
    - [Vouliagmeni, Kolonaki, taxi, 45]
    - [Vouliagmeni, Pangrati, taxi, 40]
    - [Vouliagmeni, Exarchia, taxi, 55]
    - [Vouliagmeni, Faliro, taxi, 35]
areas:
  - { name: Plaka, at: [37.9730, 23.7300], stay: true,
      about: "Low neoclassical houses and souvenir shops on the north-east slope of the rock." }
  - { name: Acropolis, aka: [Makrygianni, Koukaki], at: [37.9690, 23.7265], stay: true,
      about: "The citadel and the residential streets on its southern side." }
  - { name: Monastiraki, aka: [Psyrri], at: [37.9775, 23.7255], stay: true,
      about: "The old bazaar, with workshops by day and bars on the roofs at night." }
  - { name: Syntagma, at: [37.9762, 23.7345], stay: true,
      about: "Parliament, big hotels and the direct line to the airport." }
  - { name: Thissio, aka: [Thiseio, Gazi, Petralona], at: [37.9755, 23.7170],
      about: "Café terraces west of the Agora, running down to the old gasworks." }
  - { name: Kolonaki, at: [37.9780, 23.7430],
      about: "A well-heeled slope below Lycabettus, edged by a row of museums." }
  - { name: Exarchia, aka: [Exarcheia], at: [37.9870, 23.7340],
      about: "Bookshops, tavernas and political murals behind the Polytechnic." }
  - { name: Pangrati, aka: [Pagrati, Mets], at: [37.9685, 23.7430],
      about: "Neighbourhood squares behind the marble stadium." }
  - { name: Faliro, aka: [Kallithea, Palaio Faliro], at: [37.9370, 23.6890],
      about: "The nearest stretch of coast, with marinas and a new opera house." }
  - { name: Vouliagmeni, aka: [Athens Riviera], at: [37.8110, 23.7820],
      about: "A pine-covered resort suburb about 20 km down the coast." }
hubs:
  - { name: Athens Airport, aka: [Eleftherios Venizelos, Athens International Airport], is: airport, code: ATH, at: [37.9364, 23.9465], by: metro, minutes: 60,
      how: "Metro line 3 runs to Syntagma roughly every half hour, and bus X95 runs all night." }
  - { name: Port of Piraeus, aka: [Piraeus], is: port, at: [37.9475, 23.6415], by: metro, minutes: 40,
      how: "Lines 1 and 3 stop at the harbour. The far gates are a long way round, so allow 20 minutes more." }
  - { name: Athens railway station, aka: [Larissa station], is: station, at: [37.9922, 23.7208], by: metro, minutes: 20,
      how: "Metro line 2 reaches Syntagma in four stops." }
  - { name: Kifissos coach station, aka: [KTEL Kifissou], is: coach, at: [37.9965, 23.6965], by: taxi, minutes: 25,
      how: "There is no metro here, so take a taxi or bus 051 towards Omonia." }
dishes:
  - { name: souvlaki, for: meal, about: "Grilled pork in pitta with tomato, onion and tzatziki." }
  - { name: horiatiki, for: meal, diets: [vegetarian, gluten-free], about: "Tomato, cucumber and olives under one slab of feta, with no lettuce." }
  - { name: moussaka, for: meal, about: "Aubergine and spiced mince baked beneath thick béchamel." }
  - { name: fava, for: meal, diets: [vegetarian, vegan, gluten-free], about: "Yellow split peas puréed with oil and topped with onion and capers." }
  - { name: spanakopita, for: snack, diets: [vegetarian], about: "Spinach and feta in filo, the usual breakfast on the move." }
  - { name: loukoumades, for: snack, diets: [vegetarian], about: "Hot dough puffs with honey and cinnamon." }
  - { name: a freddo espresso, for: drink, diets: [vegetarian, vegan], about: "A double shot whisked with ice and made to last an hour." }
sights:
  - { name: Acropolis and Parthenon, aka: [Acropolis, Parthenon, Acropolis of Athens], is: ruins, area: Acropolis, at: [37.9716, 23.7249], fame: 5, minutes: 150, tags: [history, architecture, views], setting: outdoor, price: 3, hours: "08:00-17:00; Apr-Aug 08:00-20:00; Sep 08:00-19:00; Oct 08:00-18:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off", best: morning, effort: moderate, book: required,
      why: "The temples of Pericles on their rock", about: "The Parthenon and the Erechtheion crown the hill, with the Theatre of Dionysus on the slope below.", tip: "Book the 08:00 slot to beat the heat and the cruise parties. There is no shade on top." }
  - { name: Acropolis Museum, aka: [Mouseio Akropolis], is: museum, area: Acropolis, at: [37.9686, 23.7285], fame: 5, minutes: 120, tags: [history, art, architecture], setting: indoor, price: 2, hours: "09:00-17:00; Sa,Su 09:00-20:00; Apr-Oct Tu-Su 09:00-20:00; Fr 09:00-22:00; Dec 24,Dec 31 09:00-15:00; Jan 1,May 1,Dec 25,Dec 26 off", best: afternoon,
      why: "The Caryatids and the Parthenon frieze", about: "Glass floors cross an excavated street, and the top gallery is laid out to match the temple in its windows." }
  - { name: Ancient Agora, aka: [Ancient Agora of Athens, Temple of Hephaestus], is: ruins, area: Monastiraki, at: [37.9760, 23.7228], fame: 5, minutes: 100, tags: [history, architecture], setting: outdoor, price: 2, hours: "08:00-17:00; Apr-Sep 08:00-19:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
      why: "Where democracy did its daily business", about: "A nearly intact temple overlooks the market place, and a rebuilt stoa displays ballots and a jury-picking machine." }
  - { name: National Archaeological Museum, aka: [Ethniko Archaiologiko Mouseio], is: museum, area: Exarchia, at: [37.9890, 23.7326], fame: 4, minutes: 160, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30; May-Oct We-Mo 08:00-20:00; Tu 13:00-20:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
      why: "The Mask of Agamemnon and great bronzes", about: "The chief collection of Greek antiquity, including the geared computer from the Antikythera wreck.", tip: "A large extension is planned, so check for closed galleries." }
  - { name: Plaka and Anafiotika, aka: [Plaka, Anafiotika], is: quarter, area: Plaka, at: [37.9725, 23.7285], fame: 4, minutes: 75, tags: [local-life, architecture, shopping], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "An island village under the rock", about: "Stepped lanes rise from the old town to whitewashed cottages built by masons from Anafi." }
  - { name: Changing of the Guard, aka: [Syntagma Square, Tomb of the Unknown Soldier, Evzones], is: square, area: Syntagma, at: [37.9754, 23.7362], fame: 4, minutes: 30, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Kilts, pompoms and a slow high step", about: "Sentries swap places on every hour in front of Parliament.", tip: "The whole company parades with a band at 11:00 on Sundays." }
  - { name: Lycabettus Hill, aka: [Mount Lycabettus, Lykavittos], is: viewpoint, area: Kolonaki, at: [37.9819, 23.7432], fame: 4, minutes: 80, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Look down on the Acropolis and the sea", about: "A white chapel tops the highest hill in the centre, reached by a zigzag path or a paid funicular in a tunnel." }
  - { name: Panathenaic Stadium, aka: [Kallimarmaro], is: stadium, area: Pangrati, at: [37.9694, 23.7402], fame: 4, minutes: 55, tags: [sport, history], setting: outdoor, price: 2, hours: "08:00-17:00; Mar-Oct 08:00-19:00; Jan 1,Dec 25 off", kids: great, daylight: true,
      why: "Run a lap of the 1896 Olympic track", about: "An ancient stadium rebuilt entirely in marble, with a room of torches up the athletes' tunnel." }
  - { name: Monastiraki flea market, aka: [Monastiraki Square, Monastiraki], is: market, area: Monastiraki, at: [37.9764, 23.7245], fame: 4, minutes: 50, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "09:30-19:00; Jan 1,Dec 25 off",
      why: "Sandals, records and old brass", about: "Tourist shops on Ifestou Street lead to real junk dealers in Avissinias Square, busiest on Sunday mornings." }
  - { name: Temple of Olympian Zeus, aka: [Olympieion, Hadrian's Arch], is: ruins, area: Plaka, at: [37.9702, 23.7335], fame: 3, minutes: 35, tags: [history, architecture], setting: outdoor, price: 2, hours: "08:00-15:00; Apr-Oct 08:00-18:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
      why: "Fifteen columns left of 104", about: "Greece's largest temple took over six centuries to finish.", tip: "Several columns are in scaffolding, and you can judge from the fence by Hadrian's Arch." }
  - { name: Philopappos Hill, aka: [Filopappou, Hill of the Muses, Philopappos Monument], is: viewpoint, area: Acropolis, at: [37.9675, 23.7212], fame: 4, minutes: 70, tags: [views, nature, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, daylight: true,
      why: "The Parthenon at eye level", about: "Paved paths wind through pines to a Roman tomb, and on to the Pnyx where the assembly met." }
  - { name: Areopagus, aka: [Mars Hill, Areios Pagos], is: viewpoint, area: Acropolis, at: [37.9723, 23.7235], fame: 3, minutes: 25, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The bare rock where St Paul preached", about: "The seat of the ancient murder court looks over the Agora.", tip: "Use the metal stairs, since the carved steps are like glass." }
  - { name: Central Market, aka: [Varvakios Agora], is: market, area: Monastiraki, at: [37.9803, 23.7270], fame: 3, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 07:30-15:00; Jan 1,Jan 6,Mar 25,May 1,Aug 15,Oct 28,Dec 25,Dec 26 off", best: morning,
      why: "Shouting butchers and wet fish floors", about: "The meat and fish halls of 1886, with herb shops along Evripidou Street nearby." }
  - { name: National Garden, aka: [Ethnikos Kipos], is: park, area: Syntagma, at: [37.9735, 23.7370], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "07:30-17:00; Apr-Sep 07:00-19:30", kids: great,
      why: "Deep shade, terrapins and a playground", about: "Queen Amalia's palace garden leads through to the yellow Zappeion hall." }
  - { name: Roman Agora, aka: [Tower of the Winds], is: ruins, area: Plaka, at: [37.9744, 23.7255], fame: 3, minutes: 35, tags: [history, science], setting: outdoor, price: 2, hours: "08:00-15:00; Apr-Oct 08:00-18:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
      why: "An ancient clock and weather station", about: "The market paid for by Caesar and Augustus ends at an octagonal tower carved with the eight winds." }
  - { name: Benaki Museum, aka: [Benaki Museum of Greek Culture], is: museum, area: Kolonaki, at: [37.9759, 23.7404], fame: 3, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "Mo,We,Fr,Sa 10:00-18:00; Th 10:00-22:00; Su 10:00-16:00; Jan 1,Jan 6,Mar 25,May 1,Aug 15,Oct 28,Dec 25,Dec 26 off",
      why: "All of Greek history in one mansion", about: "Gold wreaths, icons, bridal costumes and whole panelled rooms, gathered by a cotton heir." }
  - { name: Museum of Cycladic Art, is: museum, area: Kolonaki, at: [37.9760, 23.7422], fame: 3, minutes: 75, tags: [art, history], setting: indoor, price: 2, hours: "Mo,We-Sa 10:00-17:00; Su 11:00-17:00; Jan 1,Mar 25,May 1,Aug 15,Dec 25,Dec 26 off",
      why: "Marble figures that look modern", about: "Island sculpture nearly 5,000 years old, plus a floor on daily life in classical times." }
  - { name: Kerameikos, is: ruins, area: Thissio, at: [37.9777, 23.7172], fame: 3, minutes: 60, tags: [history, nature], setting: outdoor, price: 2, hours: "We-Mo 08:30-15:00; Apr-Oct We-Mo 08:00-18:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
      why: "Tortoises on the Street of Tombs", about: "The cemetery outside the main city gate, with a small museum of grave reliefs." }
  - { name: Hadrian's Library, is: ruins, area: Monastiraki, at: [37.9756, 23.7258], fame: 2, minutes: 25, tags: [history], setting: outdoor, price: 2, hours: "08:00-15:00; Apr-Oct 08:00-18:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
      why: "A Corinthian wall beside the metro", about: "The emperor's reading rooms later had three churches built in their courtyard." }
  - { name: Byzantine and Christian Museum, is: museum, area: Kolonaki, at: [37.9749, 23.7445], fame: 2, minutes: 85, tags: [art, religion, history], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off", kids: dull,
      why: "The thousand years after the temples", about: "Icons and rescued frescoes beneath a duchess's villa, next to the site of Aristotle's school." }
  - { name: Goulandris Museum of Contemporary Art, aka: [Basil and Elise Goulandris Foundation], is: gallery, area: Pangrati, at: [37.9697, 23.7430], fame: 3, minutes: 85, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00; Jan 1,Mar 25,May 1,Aug 15,Oct 28,Dec 25,Dec 26 off",
      why: "A shipowner's Van Goghs and Picasso", about: "Two floors of European moderns and two of Greek painters." }
  - { name: Psyrri at night, aka: [Psyri, Psiri, Iroon Square], is: nightlife, area: Monastiraki, at: [37.9785, 23.7238], fame: 3, minutes: 85, tags: [nightlife, music], setting: mixed, price: 2, hours: "19:00-02:00", best: evening, kids: dull,
      why: "Bouzouki players between the tables", about: "Leather workers' lanes around Iroon Square turn into bars and music tavernas after dark." }
  - { name: Cine Thisio, aka: [Cine Thission], is: show, area: Thissio, at: [37.9727, 23.7198], fame: 3, minutes: 130, tags: [local-life, views], setting: outdoor, price: 1, hours: "May-Sep 20:40-23:00", best: evening,
      why: "A garden cinema open since 1935", about: "Films run in their own language, with canvas chairs and the floodlit Acropolis to one side." }
  - { name: Areopagitou promenade, aka: [Dionysiou Areopagitou Street, Grand Promenade], is: quarter, area: Acropolis, at: [37.9697, 23.7250], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The evening stroll below the walls", about: "A car-free street of buskers that passes the arches of the Odeon of Herodes Atticus." }
  - { name: Stavros Niarchos Cultural Center, aka: [SNFCC, Stavros Niarchos Foundation Cultural Center], is: park, area: Faliro, at: [37.9400, 23.6920], fame: 3, minutes: 100, tags: [architecture, nature, views], setting: mixed, price: 0, hours: "08:00-20:00; Apr-Oct 08:00-23:00", best: sunset, kids: great, daylight: false,
      why: "An olive grove on the opera's roof", about: "Renzo Piano's sloping park climbs over the national library to a sea view, with playgrounds and water jets." }
  - { name: Kotsanas Museum of Ancient Greek Technology, aka: [Kotsanas Museum], is: museum, area: Kolonaki, at: [37.9780, 23.7380], fame: 2, minutes: 65, tags: [science, history], setting: indoor, price: 2, hours: "09:00-17:00; Jan 1,Dec 25 off", kids: great,
      why: "Plato's alarm clock, in working order", about: "Reconstructed automata, cranes and instruments that staff will demonstrate." }
  - { name: Metropolitan Cathedral, aka: [Mitropoli, Metropolitan Cathedral of Athens, Little Metropolis], is: church, area: Plaka, at: [37.9753, 23.7300], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-19:00; Su 12:00-19:00",
      why: "A big cathedral and its tiny elder", about: "Beside the 19th-century church stands a medieval one pieced together from ancient carvings." }
  - { name: Academy of Athens, aka: [Athenian Trilogy], is: landmark, area: Syntagma, at: [37.9800, 23.7338], fame: 2, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Classical Greece as two Danes saw it", about: "The Hansen brothers' academy, university and library stand in a row, painted and gilded as temples once were." }
  - { name: National Gallery, aka: [Ethniki Pinakothiki], is: gallery, area: Kolonaki, at: [37.9755, 23.7492], fame: 2, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00; Jan 1,Jan 6,Mar 25,May 1,Aug 15,Oct 28,Dec 25,Dec 26 off", kids: dull,
      why: "Greek painting from El Greco onwards", about: "Scenes of the war of independence lead to Tsarouchis and Moralis in a glassy rebuilt gallery." }
  - { name: National Museum of Contemporary Art, aka: [EMST], is: gallery, area: Acropolis, at: [37.9634, 23.7258], fame: 2, minutes: 80, tags: [art, views], setting: indoor, price: 2, hours: "Tu-Su 11:00-19:00; Jan 1,Mar 25,May 1,Aug 15,Dec 25,Dec 26 off", kids: dull,
      why: "Installations in the Fix brewery", about: "Political art from Greece and its neighbours, with a roof terrace." }
  - { name: Museum of Greek Folk Instruments, aka: [Museum of Greek Folk Musical Instruments], is: museum, area: Plaka, at: [37.9742, 23.7276], fame: 1, minutes: 35, tags: [music, history], setting: indoor, price: 1, hours: "We-Mo 08:30-15:30; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
      why: "Lyres, bagpipes and goat bells", about: "A musicologist's collection in a house of 1842, with recordings beside the cases." }
  - { name: Numismatic Museum, aka: [Iliou Melathron, Numismatic Museum of Athens], is: museum, area: Syntagma, at: [37.9778, 23.7354], fame: 1, minutes: 45, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off", kids: dull,
      why: "Silver owls in Schliemann's house", about: "Ancient coins fill the Pompeian rooms of the man who dug up Troy." }
  - { name: Jewish Museum of Greece, is: museum, area: Plaka, at: [37.9730, 23.7328], fame: 1, minutes: 55, tags: [history, religion], setting: indoor, price: 2, hours: "Mo-Fr 09:00-14:30; Su 10:00-14:00; Jan 1,Mar 25,May 1,Aug 15,Oct 28,Dec 25,Dec 26 off", kids: dull,
      why: "2,300 years of Greek Jewish life", about: "Costumes, a synagogue interior from Patras and the record of the deportations." }
  - { name: First Cemetery of Athens, aka: [Proto Nekrotafeio], is: park, area: Pangrati, at: [37.9645, 23.7365], fame: 1, minutes: 45, tags: [art, history], setting: outdoor, price: 0, hours: "08:00-17:00", kids: dull,
      why: "The Sleeping Maiden among cypresses", about: "Marble temples and statues mark the graves of prime ministers, poets and Melina Mercouri." }
  - { name: Brettos, is: nightlife, area: Plaka, at: [37.9717, 23.7307], fame: 2, minutes: 50, tags: [nightlife, food], setting: indoor, price: 1, hours: "12:00-01:00", best: evening, kids: no,
      why: "Ouzo before a wall of lit bottles", about: "A distiller's bar of 1909, with barrels up to the ceiling." }
  - { name: Kapnikarea and Ermou Street, aka: [Church of Panagia Kapnikarea, Ermou Street], is: quarter, area: Syntagma, at: [37.9763, 23.7287], fame: 2, minutes: 35, tags: [shopping, religion], setting: outdoor, price: 0, hours: "24/7",
      why: "A Byzantine church among chain stores", about: "The main shopping street parts around an 11th-century dome that a king saved from demolition." }
  - { name: Battleship Averof, aka: [Georgios Averof, Greek cruiser Georgios Averof], is: museum, area: Faliro, at: [37.9337, 23.6838], fame: 1, minutes: 65, tags: [history, science], setting: mixed, price: 1, hours: "Tu-Su 10:00-14:00; Jan 1,May 1,Aug 15,Dec 25,Dec 26 off", kids: great, effort: moderate,
      why: "Ladders and hammocks on a 1910 cruiser", about: "The flagship of the Balkan Wars is moored next to Flisvos marina.", tip: "She is occasionally towed to other ports, so check first." }
  - { name: Lake Vouliagmeni, aka: [Limni Vouliagmenis], is: spa, area: Vouliagmeni, at: [37.8073, 23.7855], fame: 3, minutes: 140, tags: [wellness, nature], setting: outdoor, price: 2, hours: "09:00-17:00; May-Sep 08:30-19:00; Jan 1,Dec 25 off", daylight: true,
      why: "Swim under a cliff in any month", about: "A collapsed cave holds mild, brackish water and small fish that nibble your feet." }
  - { name: Vouliagmeni beach, aka: [Akti Vouliagmenis], is: beach, area: Vouliagmeni, at: [37.8125, 23.7800], fame: 2, minutes: 165, tags: [beach], setting: outdoor, price: 2, hours: "May-Oct 15 08:30-19:00", kids: great,
      why: "A sheltered, shallow sandy bay", about: "A fenced beach with loungers, showers and lifeguards, very full on summer weekends." }
eateries:
  - { name: O Thanasis, area: Monastiraki, at: [37.9761, 23.7266], cuisine: [greek, kebab], price: 1, serves: [lunch, dinner], hours: "10:00-24:00", kids: great,
      why: "Minced kebab on pitta since 1964" }
  - { name: Kostas, aka: [Kostas Agia Irini], area: Monastiraki, at: [37.9771, 23.7278], cuisine: [greek, street-food], price: 1, serves: [lunch, snack], hours: "Mo-Fr 11:00-16:00; Aug off",
      why: "Souvlaki with a hot tomato sauce" }
  - { name: Ta Karamanlidika tou Fani, aka: [Karamanlidika], area: Monastiraki, at: [37.9803, 23.7254], cuisine: [greek, meze], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-23:00", book: advised,
      why: "Pastourma pie in a delicatessen" }
  - { name: Café Avissinia, area: Monastiraki, at: [37.9768, 23.7235], cuisine: [greek, meze], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-23:30; Su 12:00-18:30; Aug off",
      why: "Northern dishes above the flea market" }
  - { name: Krinos, area: Monastiraki, at: [37.9812, 23.7281], cuisine: [dessert], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 09:00-16:30", kids: great,
      why: "Honey doughnuts since 1923" }
  - { name: Ariston, area: Syntagma, at: [37.9770, 23.7325], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 08:00-17:00",
      why: "Shortcrust cheese pies to take away" }
  - { name: Tzitzikas kai Mermigas, area: Syntagma, at: [37.9754, 23.7325], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-23:00",
      why: "Chicken with mastic, near the square" }
  - { name: Avocado, area: Syntagma, at: [37.9742, 23.7329], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "Mo-Sa 12:00-21:30",
      why: "Bowls and juices on Nikis Street" }
  - { name: Platanos, area: Plaka, at: [37.9745, 23.7278], cuisine: [greek], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-23:00",
      why: "Baked lamb in a quiet square" }
  - { name: Scholarchio, aka: [Scholarhio], area: Plaka, at: [37.9722, 23.7295], cuisine: [greek, meze], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-23:30", kids: great,
      why: "Meze and flaming sausage on a veranda" }
  - { name: Saita, area: Plaka, at: [37.9725, 23.7320], cuisine: [greek], price: 2, serves: [lunch, dinner], hours: "12:30-23:00",
      why: "Salt cod and garlic sauce by a church" }
  - { name: Strofi, area: Acropolis, at: [37.9684, 23.7243], cuisine: [greek], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:00-24:00", book: required,
      why: "Kid in parchment facing the Parthenon" }
  - { name: Mani Mani, area: Acropolis, at: [37.9670, 23.7273], cuisine: [greek], price: 3, serves: [dinner], hours: "18:00-23:00", book: advised,
      why: "Cooking from the southern Peloponnese" }
  - { name: To Steki tou Ilia, area: Thissio, at: [37.9765, 23.7185], cuisine: [greek, grill], price: 2, serves: [lunch, dinner], hours: "Tu-Fr 19:00-23:30; Sa 13:00-23:30; Su 13:00-17:30",
      why: "Lamb chops by the kilo" }
  - { name: Taverna tou Oikonomou, aka: [Oikonomou], area: Thissio, at: [37.9690, 23.7135], cuisine: [greek], price: 2, serves: [dinner], diets: [vegetarian], hours: "Mo-Sa 19:00-23:30", book: advised,
      why: "Slow-cooked pots on a Petralona corner" }
  - { name: Filippou, area: Kolonaki, at: [37.9790, 23.7465], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Fr 13:00-23:00; Sa 13:00-17:00; Aug 8-Aug 25 off",
      why: "Stuffed tomatoes on white linen" }
  - { name: Oikeio, area: Kolonaki, at: [37.9775, 23.7452], cuisine: [greek], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:30-23:30",
      why: "Home cooking in the smart district" }
  - { name: Spondi, area: Pangrati, at: [37.9655, 23.7430], cuisine: [french, fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 19:30-23:30", book: required, kids: no,
      why: "French technique in a stone courtyard" }
  - { name: Ama Lachei, area: Exarchia, at: [37.9877, 23.7375], cuisine: [greek, meze], price: 2, serves: [dinner], diets: [vegetarian], hours: "Tu-Su 18:30-23:30",
      why: "Small plates in an old schoolyard" }
  - { name: Rozalia, area: Exarchia, at: [37.9860, 23.7352], cuisine: [greek], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-24:00",
      why: "A garden taverna near the museum" }
dayTrips:
  - name: Cape Sounion
    aka: [Sounio]
    at: [37.6520, 24.0260]
    by: bus
    minutes: 115
    around: taxi
    how: "KTEL coaches follow the coast in about two hours. The last one back may leave before sunset, so an afternoon tour or a taxi is safer."
    about: "The southern tip of Attica, where sailors got their first sight of home."
    sights:
      - { name: Temple of Poseidon, is: ruins, at: [37.6503, 24.0246], fame: 4, minutes: 80, tags: [history, views, architecture], setting: outdoor, price: 2, hours: "09:30-17:00; Mar,Oct 09:30-17:30; Apr-Sep 09:30-19:15; May-Aug 09:30-20:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off", best: afternoon,
          why: "White columns 60 metres above the sea", about: "A Doric temple of the same years as the Parthenon, with Byron's name cut into it." }
      - { name: Sounion beach, is: beach, at: [37.6560, 24.0235], fame: 2, minutes: 80, tags: [beach, views], setting: outdoor, price: 0, hours: "May-Oct 08:00-19:00", kids: great,
          why: "A swim with the temple overhead", about: "A narrow strip of sand in the bay below the headland, with a couple of fish tavernas." }
  - name: Aegina
    aka: [Egina]
    at: [37.7465, 23.4275]
    by: ferry
    minutes: 100
    around: taxi
    how: "From Piraeus, fast boats take 40 minutes and car ferries 75. Buses to the temple are few, so share a taxi."
    about: "The nearest proper island, covered in pistachio orchards and briefly the capital of modern Greece."
    sights:
      - { name: Temple of Aphaia, aka: [Temple of Aphaea], is: ruins, at: [37.7544, 23.5332], fame: 4, minutes: 60, tags: [history, architecture, views], setting: outdoor, price: 2, hours: "10:00-15:30; Apr-Oct 10:00-17:30; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
          why: "A two-storey colonnade in the pines", about: "Built about 500 BC on a hill that sees across the gulf to Athens." }
      - { name: Aegina Town, is: quarter, at: [37.7460, 23.4285], fame: 3, minutes: 80, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Pistachio stalls and fruit boats", about: "Ochre houses and cafés curve round the harbour, with a small fish market behind." }
      - { name: Kolona, aka: [Temple of Apollo at Aegina], is: ruins, at: [37.7497, 23.4245], fame: 2, minutes: 45, tags: [history], setting: outdoor, price: 1, hours: "We-Mo 09:00-15:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
          why: "One column over a Bronze Age town", about: "Layers of walls cover a low cape five minutes from the ferry." }
    eateries:
      - { name: Skotadis, at: [37.7450, 23.4290], cuisine: [greek, seafood], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 12:30-22:00",
          why: "Ouzo and small fish on the quay" }
  - name: Delphi
    at: [38.4810, 22.4990]
    by: bus
    minutes: 190
    how: "Coaches leave the Liosion terminal a few times a day and take three hours. Book the first out and the last back, or join a tour."
    about: "The sanctuary of the oracle, on a ledge of Mount Parnassus above a valley of olives."
    sights:
      - { name: Sanctuary of Apollo, aka: [Delphi archaeological site, Delphi], is: ruins, at: [38.4815, 22.5020], fame: 5, minutes: 120, tags: [history, views], setting: outdoor, price: 2, hours: "08:30-15:30; Apr-Oct 08:00-18:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off", effort: hard,
          why: "The centre of the ancient Greek world", about: "The Sacred Way climbs past treasuries to the temple, the theatre and a stadium." }
      - { name: Delphi Archaeological Museum, is: museum, at: [38.4802, 22.4998], fame: 4, minutes: 65, tags: [art, history], setting: indoor, price: 2, hours: "08:30-15:30; Tu 10:00-15:30; Apr-Oct We-Mo 08:00-18:00; Jan 1,Mar 25,May 1,Dec 25,Dec 26 off",
          why: "The Charioteer, eyelashes and all", about: "Offerings from rival cities include the Naxian sphinx and a bull made of silver sheet." }
    eateries:
      - { name: Taverna Vakhos, at: [38.4797, 22.4935], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-16:00,18:30-22:00",
          why: "Rooster in wine above the gulf" }
